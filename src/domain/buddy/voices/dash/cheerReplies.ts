import type { CheerReplies } from '../types';

export const CHEER_REPLIES: CheerReplies = {
  niceRhythm: {
    cadence:
      'A hundred and eighty steps a minute. Thrilled that somebody noticed!',
    earsKeepTime: 'It’s all in the ears. Left, flop, right, flop.',
    cantStop: 'Will do. Nobody ever showed me how to stop.',
  },
  gladTogether: {
    lonelyTrack: 'Same. The track was awfully quiet before you turned up.',
    relayHeart: 'I always did like relays best. Somebody’s waiting for you.',
    brokeStride: 'Oof. You made me break stride. Nobody does that. Me too.',
  },
  raceYou: {
    favoriteWords: 'My three favorite words! Go on, you call the start.',
    alreadyLeft: 'Accepted! Sorry for shouting, I’m already down the road.',
    lastChallenger:
      'The last one who said that had a shell. I’m taking you very seriously.',
  },
  restCounts: {
    soundLikeCoach: 'You sound like Coach. Annoyingly, Coach is always right.',
    howManyPoints: 'They count? How many points? What’s the record?',
    feetUp: 'Fine. Feet up. They’re still twitching, but they’re up.',
  },
  freshStart: {
    sleepInBlocks: 'Right! I’ll sleep in the starting blocks.',
    nextHeat: 'New heat, clean clock. I needed that, teammate.',
    warnSunrise: 'Somebody tell the sunrise to stretch first.',
  },
  shortWalk: {
    slowRunning: 'Walk. That’s the slow running, yes? Teach me.',
    cooldownLap: 'Call it a cooldown lap and my pride can come too.',
    noStopwatch: 'All right. I won’t even time it. Out loud.',
  },
  plateausEnd: {
    pointMe: 'So it has a finish line? Now you’re talking my language.',
    likeMarathons:
      'So do marathons, and I never believe that either. Thanks, champ.',
    outlastIt:
      'Then I’ll outlast it. First endurance event I’ve done standing still.',
  },
  comeFar: {
    neverLookBack: 'I was taught never to look back. One peek. Huh! Not bad.',
    countedLaps: 'Too busy counting laps to add them up. Good catch.',
    goodPacer: 'Had a good pacer. Talking to them right now.',
  },
  rightHere: {
    onMyShoulder: 'Usually I hate someone on my shoulder. This is nice.',
    heardYou: 'I know. With these ears, I’ve heard you every step.',
    strideForStride: 'Stride for stride, then. I’ll even shorten mine.',
  },
  finishStrong: {
    throughTheLine: 'Through the line, never just to it. Together!',
    onlyWay: 'I tried the other way once. They wrote a fable about it.',
    goosebumps:
      'That’s the speech! Short, fast, fur standing on end. Let’s go!',
  },
  onFire: {
    friction: 'That’s just friction. Happens above a certain speed.',
    torchBearer: 'Always wanted to carry the torch. Never thought I’d be it.',
    youLitIt: 'You struck the match, rival. Bring marshmallows.',
  },
  proudOfUs: {
    eyeSweat: 'That’s sweat. My eyes are sweating. They train hard.',
    widePodium: 'Then we’ll need a wider top step on that podium.',
    tookYears: 'Took me a whole career to learn that. So am I.',
  },
};
