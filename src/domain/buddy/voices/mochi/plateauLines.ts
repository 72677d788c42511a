import type { DailyLines } from '../types';

export const PLATEAU_LINES: DailyLines['plateau'] = {
  falling: {
    scaleNapping:
      'My scale is taking a nap, and I respect that. How nice that yours is awake!',
    flatPicnic:
      'My graph is flat enough for a picnic. I’ll wave as yours goes rolling by!',
    learnedPlateau:
      'I thought a plateau was a fancy plate. Now I know. Glad your trend is moving!',
    stuckInTree:
      'Stuck, like that time in the tree. You make coming down seem possible.',
    oneFoot:
      'Tried the scale on one foot. Same number, then I fell over. Your way is better.',
    borrowedJoy:
      'No news from my tummy. May I be happy about your week instead?',
    stillPond:
      'You’re a little stream lately, and I’m a pond. Trickle on, I like the sound.',
    saidPlease:
      'I even said please, and my number stayed put. You must have lovely manners.',
    geraldPassing:
      'Gerald the snail is moving faster than my weight. We both admire your progress.',
    sleepyElevator:
      'My elevator stopped between floors, so I’m dozing. Enjoy your smooth ride down!',
    mostlyFluff:
      'Maybe the rest of me is just fluff? Nothing’s budging. Your trend gives me hope.',
    slideTop:
      'I’m sitting at the top of the slide, not sliding. But look at you go. Wheee!',
    honeyJar:
      'My progress is the last honey in the jar. Watching yours makes the wait sweet.',
    smallSigh:
      'I sighed at my same old number, then saw your average dip and un-sighed.',
  },
  notFalling: {
    comfyNumber:
      'My weight found a comfy spot and won’t get up. It takes after me. Sit with us?',
    steepingTea:
      'I’m not stuck, I’m steeping. Good tea takes a while, and you can take yours.',
    flatBed:
      'My graph is flat, but so are beds, and I love those. Find a cozy bit in today.',
    grandmaDumplings:
      'No change here. Grandma says don’t keep lifting the steamer lid. We’ll be fine.',
    busStop:
      'This part feels like waiting for a bus. It’s much nicer with you on the bench.',
    scaleLullaby:
      'I sang to my scale. It was not moved. You’re a far kinder audience.',
    walkedAnyway:
      'My number didn’t budge and I walked anyway. Who am I? You’re a good influence.',
    wateredSeed:
      'My seed hasn’t sprouted and neither have I. You’re a nice person to wait with.',
    restingDough:
      'Even dough has to rest, and I’m named after some. Be soft with yourself too.',
    pondCircles:
      'Round and round the pond, and I’m right where I was. Good company, though. You.',
    rockFriend:
      'I met a rock who isn’t changing either. We clicked. You’re still my favorite.',
    samePage:
      'My scale dozed off on the same page again. You’re the best part of the book.',
    needHug:
      'Being stuck makes my ears droop. I’m having a hug about it. Here’s one for you.',
    slowCloud:
      'I’m moving like a cloud, too slowly to tell. Lie back and take it easy with me.',
  },
};
