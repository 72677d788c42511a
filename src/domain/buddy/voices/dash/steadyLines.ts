import type { DailyLines } from '../types';

export const STEADY_LINES: DailyLines['steady'] = {
  falling: {
    evenSplits:
      'Even splits for me, a falling average for you. That’s clean racing.',
    footsteps:
      'I’m on pace, and these ears pick up everything. They hear you getting good.',
    tortoiseStyle:
      'Legs feel great. But your steady progress reminds me of a certain tortoise…',
    gameFilm:
      'Studied your trend between intervals. No notes. And I always have notes.',
    coachGrunt:
      'Coach gave one grunt for good, two for great. My week’s a one. Yours gets two.',
    hillRepeats:
      'Hill repeats for me. You’ve found the downhill, so stay loose and enjoy it.',
    worthyRival:
      'Your numbers put a spring in my stride, and I was mostly spring already.',
    stopwatchCheck:
      'Shook my stopwatch, then your graph. Both correct. We really are that good.',
    relayPick:
      'Running smooth. If I were picking a relay team this week, you’d be my anchor.',
    roosterWake:
      'I wake the rooster on my way past. Lately I stop to tell him about your trend.',
    freshSpikes:
      'Breaking in new spikes. Your progress made the old pair feel underdressed.',
    scoutingReport:
      'Scouting report. Me: sharp. You: trending down and dangerous. Love it.',
    talkingPace:
      'Easy run, talking pace. I spent all of it talking about your week.',
    trophyShelf:
      'Feeling so fresh I dusted my trophies. Left a gap, the way you’re going.',
    footThump:
      'My foot thumps at good news. Your average dipped and the neighbors complained.',
    backStraight:
      'Cruising the back straight, ears flat. You’ve hit your stride too. Feels good!',
    cyclistPassed:
      'Passed a cyclist. Said sorry. Wasn’t. Be just as smug about your progress.',
    noLuck:
      'People call my form lucky. It’s practice. So is that trend of yours. Own it.',
    carrotToast:
      'Training’s on schedule and your graph’s on the move. I raise my carrot to you.',
    racingAgain:
      'I haven’t felt this quick since nationals. A rival in form will do that. Thanks.',
  },
  notFalling: {
    ownLane:
      'I’m running well because I quit peeking at other lanes. Yours is all yours.',
    lacesFirst:
      'Hardest part of my ten-kilometer loop? The laces. Start small, champ.',
    tortoiseLunch:
      'Jogged over to see the tortoise. We’re friends now. Every pace gets my respect.',
    clippedHurdle:
      'Clipped a hurdle, ate some track, finished grinning. You can always get back up.',
    shouldersDown:
      'Form check! Mine’s crisp. Now you: shoulders down, jaw loose, one big breath.',
    fuelUp:
      'Good legs today, and I credit breakfast. Athletes eat. That includes you.',
    sleepTraining:
      'I slept eight hours in record time. Feel superb. Rest is training, so get yours.',
    firstRaceLast:
      'Came last in my first race. Now I fly. No single day gets to define you.',
    earDrag:
      'Hitting my times, even with drag from these ears. What you’ve got is enough too.',
    spareWhistle:
      'I’m in fine voice and I own a whistle. Consider yourself loudly supported.',
    boringMiles:
      'Plain old laps for me. No crowd, no medal. I’ll clap for your quiet days too.',
    waterStation:
      'Grabbed two cups at the water station without slowing. One’s yours. Mostly full.',
    teamJacket:
      'Training so well I got us team jackets. You made the squad the day we met.',
    redLight:
      'I jog in place at red lights. Can’t help it. Pause when you need, I’ll bounce.',
    nextCone:
      'My trick on long runs: only race to the next cone. Pick a close one today.',
    headwind:
      'Feeling strong, so tuck in behind me. I’ll take the headwind for a while.',
    trainingDiary:
      'My training diary says “good run, great rival.” It says that a lot.',
    falseStart:
      'So eager I false-started my own jog. Restarts are free here, for both of us.',
    warmUpLap:
      'My warm-up got away from me and crossed two towns. Any distance of yours counts.',
    victoryHop:
      'I end every run with a victory hop, earned or not. Try one. You qualify.',
  },
};
