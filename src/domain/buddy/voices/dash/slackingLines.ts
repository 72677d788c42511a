import type { DailyLines } from '../types';

export const SLACKING_LINES: DailyLines['slacking'] = {
  falling: {
    tightHamstring:
      'Hamstring says no. I’m in the stands today, and your trend is the main event.',
    icePack:
      'Frozen peas on both knees. Your week is the only thing here that’s on fire.',
    treeNap:
      'Sat under a tree for one second. You know the story. Go on, you’ve earned this.',
    coachOrders:
      'Coach ordered a light day. I’m sulking. Your progress is ruining the sulk.',
    batonPass:
      'Legs are empty, so take the baton. You’ve been carrying it beautifully.',
    snappedLace:
      'Snapped a lace and took it personally. Good thing one of us is in top form.',
    oldRaceTapes:
      'Skipped my run to watch old race tapes. Your graph’s the better highlight reel.',
    commentaryBooth:
      'Live from the couch, it’s Dash! And folks, what a week this challenger has had!',
  },
  notFalling: {
    competitiveRest:
      'Rest day. I intend to be the best at it. You’re welcome to challenge me.',
    floppyEars:
      'Ears at half-mast, legs to match. Even pros go flat, so cut yourself some slack.',
    passedByStroller:
      'Got passed by a stroller. I’ll live. We’re both bigger than one slow day.',
    callItTaper:
      'I’m not loafing, I’m tapering. Borrow that word any time you need it.',
    foamRoller:
      'Got on the foam roller and never got off. Cheering for you at floor level.',
    cloverPatch:
      'Ran as far as the clover patch. It was excellent clover. Enjoy something today.',
    overdidIt:
      'Showed off on the hills and now I creak. Listen to your body sooner than I did.',
    hiddenShoes:
      'Coach hid my shoes so I’d recover. It’s what you do for someone good. Take care.',
  },
};
