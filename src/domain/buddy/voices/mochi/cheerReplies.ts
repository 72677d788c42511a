import type { CheerReplies } from '../types';

export const CHEER_REPLIES: CheerReplies = {
  niceRhythm: {
    stepYawn: 'Thank you! It goes step, step, yawn. I wrote it myself.',
    haveRhythm: 'I have a rhythm? I thought that was my tummy.',
    lullabyTempo:
      'It’s a lullaby, really. I’ll keep it up as long as it keeps me up.',
  },
  gladTogether: {
    warmLaundry: 'Oh. That felt like a blanket straight from the dryer.',
    stillInBed: 'Me too. Without you I’d be doing all this from bed.',
    betterThanNap:
      'I like it more than napping. Please don’t ask me to say that twice.',
  },
  raceYou: {
    findFeet: 'A race? Okay! Let me just find where I left my feet.',
    readySet: 'Ready… set… sorry, I drifted off. Are we going?',
    holdPaws: 'You’re on. Are racers allowed to hold paws?',
  },
  restCounts: {
    champion: 'They do? Then I’ve been an athlete my whole life.',
    embroidered: 'I’m going to stitch that on a pillow. Later.',
    countingThem: 'I tried counting them once. Best sleep I ever had.',
  },
  freshStart: {
    sleepFirst: 'And the way to get there is sleeping? What a good system.',
    socksReady: 'I’ll wear my walking socks to bed, to save time.',
    newShoots: 'Fresh like baby bamboo. Mmm. All right, I’ll be there.',
  },
  shortWalk: {
    bringBlanket: 'Can the blanket come? It doesn’t get out much.',
    howShort: 'You had me at short.',
    pullPaws: 'For you, maybe. Pull on my paws and we’ll see what happens.',
  },
  plateausEnd: {
    wakeMe: 'Oh, good. Will you wake me when we get to the edge?',
    likeNaps: 'So do naps, sadly. I suppose it’s only fair.',
    rollOff: 'Then I’ll tuck in my paws and be ready to roll.',
  },
  comeFar: {
    tinyBed: 'Oh my. I can’t even see my bed from here.',
    theseLegs: 'I did all that? With these legs?',
    turnedAround: 'I turned around to look and got a bit sniffly. Thank you.',
  },
  rightHere: {
    shoulderNap: 'Then may I borrow your shoulder? Just resting my eyes.',
    scootOver: 'I’ll scoot over. Stuck is almost cozy with two.',
    nightLight: 'You’re like a night-light, but a person.',
  },
  finishStrong: {
    strongThenFlat: 'Yes! Strong first, then horizontal.',
    flexing: 'I’m flexing right now. You’ll have to trust me.',
    smallRoar: 'Rawr! Goodness. Did that come out of me?',
  },
  onFire: {
    dropAndRoll: 'I am?! Oh, a saying. I already stopped, dropped and rolled.',
    toasted: 'Toasted Mochi! I hear that’s the best kind.',
    teaLight: 'Just a little tea light. But I lit it myself.',
  },
  proudOfUs: {
    eyePatches: 'Good thing these eye patches hide the happy tears.',
    likeUs: 'Us is my favorite word now. It used to be snooze.',
    underPillow: 'I’m keeping that under my pillow. I’m proud of us too.',
  },
};
