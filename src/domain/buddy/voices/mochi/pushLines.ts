import type { DailyLines } from '../types';

export const PUSH_LINES: DailyLines['push'] = {
  falling: {
    almostRunning:
      'Both my feet left the ground at once! Is this how your trend feels? It’s great!',
    postponedNap:
      'I postponed a nap. Me. That’s how much your progress has stirred things up.',
    sweatband:
      'I’ve put on the sweatband. With a week like yours, I had to get serious.',
    earBreeze:
      'There’s a breeze in my ears and I’m the one making it! You’re flying along too.',
    stairsUp:
      'I took the stairs. Going UP. Your average can handle the going down.',
    geraldDust:
      'Sorry, Gerald, no time to chat! My friend is doing great and I’m inspired!',
    somersault:
      'Tripped, rolled, and kept the speed. Now you and I are both on a roll.',
    puffedPraise:
      'Can’t talk… hurrying… your trend… so good… oh my, is that a bench?',
    beatAlarm:
      'I woke before my alarm and we were both frightened. Your good work is catching.',
    hilltopView:
      'So this is the top of the big hill! I can see all your progress from here.',
    startledDucks:
      'The ducks have never seen me this fast. I told them I learned it from you.',
    turboWaddle:
      'Your graph tipped downward and something in me woke up. Behold: turbo waddle.',
    doubleKnots:
      'Double knots for the last stretch. You needn’t change a thing, it’s working.',
    sleepPedaling:
      'Apparently I pedal in my sleep now. Trends like yours give a panda big dreams.',
  },
  notFalling: {
    topSpeed:
      'This is my top speed. I know it looks like the other one. Come along at yours.',
    secondWind:
      'I got a second wind! I never noticed the first. Have some, there’s extra.',
    finishBlanket:
      'I’m hurrying to spread a blanket at the finish. Half is yours, no matter what.',
    benchLetter:
      'Left my bench a note: gone trying. Thank you for making me someone who would.',
    fierceFace:
      'This is my fierce face. Grr. It’s for the hill. For you I only have nice ones.',
    heartThump:
      'My heart’s going thump, thump from all this effort. The second thump is for you.',
    grandmaBanner:
      'Grandma’s sewing a finish banner, so I’m hustling. She put your name on it too.',
    bambooStick:
      'I’m hiking with a bamboo stick and not eating it. We’re stronger than we think.',
    extraLamppost:
      'I keep going one lamppost farther. Wherever you stop, it’s a good place to be.',
    likeWalking:
      'Don’t tell my pillow, but I think I love walking. You made it safe to try.',
    wobblyKnees:
      'Knees like pudding, still going. Hold my paw, we’ll do the last part together.',
    yawnlessLap:
      'A whole lap without yawning! You might surprise yourself too, in your own time.',
    savingNaps:
      'I’m saving my naps for one huge one at the end. Please take yours as needed.',
    missThis:
      'I’m going so fast, but I sort of don’t want it to end. You’ve made it lovely.',
  },
};
