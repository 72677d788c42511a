import type { DailyLines } from '../types';

export const PLATEAU_LINES: DailyLines['plateau'] = {
  falling: {
    treadmillGraph:
      'My graph’s on a treadmill. Yours is out covering real ground. Respect.',
    stuckInBlocks:
      'Stuck in the blocks over here. Great view of your week, though. Textbook!',
    cantOutrun:
      'Finally met something I can’t outrun: my own scale. You’ve got yours moving!',
    photoFinish:
      'It takes a photo finish to tell my weigh-ins apart. Your week wins by a length.',
    tortoiseAdvice:
      'So stalled that I called the tortoise for tips. He said to watch you.',
    flatCourse:
      'I used to beg for a flat course. Got one. Enjoy that downhill for both of us.',
    draftingOff:
      'No movement for me, so I’m drafting off your good week. Nice pulling.',
    sandPit:
      'Landed in the long jump pit and stayed there. You’re still sailing. Beautiful!',
    staringContest:
      'Me and my number are in a staring contest. Yours blinked. Well played!',
    hitTheWall:
      'Hit the wall. Stretching my calves on it. You found the door, you clever thing.',
    sameHeight:
      'The bar’s stuck at one height for me. You cleared yours this week. I whooped.',
    officialProtest:
      'I’ve filed a protest against my scale. Your result stands, and it’s a beauty.',
    missingGear:
      'Revving hard in neutral. It does me good to see your wheels turning.',
    jealousHare:
      'Flat line here. Am I jealous of your trend? Wildly. Proud? Even more.',
  },
  notFalling: {
    ovalTrack:
      'Going nowhere fast. Well, I made a career of ovals. No lap of ours is wasted.',
    patienceDrill:
      'Scale’s not moving. I’m practicing patience. Is it done yet? Glad you’re here.',
    stuckSeason:
      'Flat spell for me. Had one right before my best race. Never count us out.',
    baseTraining:
      'Coach calls a stall like mine “base training.” Your unseen work counts as well.',
    thirdLap:
      'Lap three of the mile: no glory, no end in sight. That’s me. Good to share it.',
    altitudeCamp:
      'A plateau is just altitude camp. I’m pitching a tent. Breathe easy, teammate.',
    eventDelay:
      'My event’s been delayed, so I’m staying warm and limber. Look after yourself.',
    stoppedWatch:
      'My number’s stopped, but I haven’t. Good teammates keep a hare going. Thank you.',
    muddyCourse:
      'Cross-country rules: when you’re stuck in mud like me, link arms. Here’s mine.',
    chewedMedal:
      'So restless I chewed a medal. Still no change. You steady me, you know that?',
    tortoisePostcard:
      'The tortoise heard I’d stalled and sent a card: “And?” Wise guy. We carry on.',
    runForFun:
      'No results to chase, so I ran for fun. Forgot about fun! Get some for yourself.',
    setPosition:
      'I’m holding at “set” and the starter’s gone quiet. Easy nerves, you and me both.',
    scoreboardBlank:
      'Nothing new on my scoreboard. It never did show heart, and you’ve got plenty.',
  },
};
