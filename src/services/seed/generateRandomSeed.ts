const SEED_COUNT = 2 ** 31;

export function generateRandomSeed(): number {
  return Math.floor(Math.random() * SEED_COUNT);
}
