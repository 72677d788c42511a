/** Tells asynchronous work whether its result is still current when it arrives. */
export function createRequestTracker() {
  let generation = 0;
  return {
    /** Returns a function that is true once discardRequests() has been called. */
    beginRequest: () => {
      const initialGeneration = generation;
      return () => generation !== initialGeneration;
    },
    discardRequests: () => {
      generation += 1;
    },
  };
}
