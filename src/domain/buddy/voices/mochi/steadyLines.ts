import type { DailyLines } from '../types';

export const STEADY_LINES: DailyLines['steady'] = {
  falling: {
    passedSnail:
      'I overtook a snail, and your trend is down. What a time to be awake.',
    toeTouch:
      'Touched my toes! We had lots to catch up on. I told them how well you’re doing.',
    foundMuscle:
      'I found a muscle in my leg. Was that always there? We’re both getting somewhere.',
    driftingLeaf:
      'Your average is drifting down like a leaf. I chased one once. I might again!',
    passedBench:
      'Walked right past my favorite bench. Your progress is making me brave.',
    grandmaCall:
      'I told Grandma I exercise now. She had to sit down. She’s proud of you, too.',
    rollingDownhill:
      'Ooh, your trend slopes downhill. That’s where I do all my best walking.',
    accidentalJog:
      'I jogged by accident. There was a bee. And here you are, improving on purpose!',
    dreamWalk:
      'Walked so well I had to pinch myself. I’m awake, so your progress is real too!',
    duckNod:
      'The pond ducks treat me like a regular now. Wait till they hear about your week.',
    wornSock:
      'I wore a hole in a sock. From moving! Let’s frame it next to your lovely graph.',
    itWorks:
      'So little things really do add up? My walks, your trend… nobody wake me.',
    tiptoeLap:
      'Your average is settling down so nicely that I did my whole stroll on tiptoe.',
    oneSitUp:
      'Did a sit-up. I loved the second half. You’re good at gentle descents too.',
    hillShrank:
      'Somebody made the hill smaller, or I got stronger. I bet you feel it too.',
    happyWiggle:
      'Your good week gave me the wiggles, and I’m counting them as cardio.',
    farBamboo:
      'I walk to the far bamboo now. It tastes like progress. You’d know the flavor.',
    oneSnooze:
      'Only hit snooze twice! Between that and your trend, we’re practically athletes.',
    backPat:
      'You’ve earned a pat on the back. I can reach mine now, so I’ll do one as well.',
    bedtimeGraph:
      'After a good waddle, I read your graph as a bedtime story. I love this part.',
  },
  notFalling: {
    stairsDown:
      'I took the stairs. Going down, but still. Your small wins count too.',
    yogaMat:
      'Unrolled my yoga mat and stayed awake on it. Anything is possible, for you too.',
    mailboxTrip:
      'Made it to the mailbox and back. No mail, so you’re my good news today.',
    snailGerald:
      'My walking coach is a snail named Gerald. He says your pace is just right.',
    bambooRoots:
      'Bamboo grows roots before it shows off. I’m growing mine. Take your time too.',
    wrongFeet:
      'Walking is easier now that I’ve swapped my shoes over. You and I learn as we go.',
    teaForTwo:
      'I strolled while the tea cooled. There’s a cup for you, however things are.',
    yawnStretch:
      'A yawn got out of hand and became a stretch. You can start that small, you know.',
    gotLost:
      'Got lost and set a distance record. If you wander a bit, I’ll come find you.',
    waterBottle:
      'I own a water bottle now, like a sports person. Have a sip with me?',
    pajamaWalk:
      'It turns out you can exercise in pajamas. I feel wonderful. Come as you are.',
    lowBranch:
      'Climbed a tree! Well, a low branch. From up here I can tell you’ll be all right.',
    beetleCrossing:
      'My walk ran long because a beetle was crossing. There’s no rush for you, either.',
    fittedSheet:
      'I wrestled a fitted sheet and nearly won. Whatever you’re tackling, I’ll help.',
    pocketPebble:
      'My legs carried me clear to the creek! I picked you a pebble, for luck.',
    kitchenDance:
      'I sway while the kettle boils. That’s my whole program. There’s room for two.',
    plankNap:
      'A plank is just lying down, but worried. I did one! Be proud of your tries, too.',
    warmForehead:
      'My forehead leaked. They say it’s sweat. New things are less scary with you.',
    blanketGoodbye:
      'Leaving my blanket gets a bit easier each time. It helps that you’re out here.',
    countingSheep:
      'I count steps instead of sheep now. Same effect. I hope you sleep this well too.',
  },
};
