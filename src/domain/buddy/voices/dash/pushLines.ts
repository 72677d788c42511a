import type { DailyLines } from '../types';

export const PUSH_LINES: DailyLines['push'] = {
  falling: {
    bellLap: 'Bell lap! I was out before sunrise. Stay with me.',
    famousKick:
      'Here comes my famous kick. I only use it on rivals as good as you.',
    earsPinned:
      'Ears pinned, eyes front. With a trend like yours, I don’t dare look around.',
    finalBend:
      'Off the final bend and we’re both moving! This is the race I dreamed of.',
    negativeSplit:
      'I’m running a negative split and so is your average. Gorgeous stuff.',
    luckySinglet:
      'Dug out my championship singlet. Your week made this a proper final.',
    shadyTree:
      'Sprinted right past a very shady tree. No naps with you in this kind of form.',
    scorchedTrack:
      'The groundskeeper wants a word about my scorch marks. I said half were yours.',
    sixthGear:
      'Found a gear I thought I’d left in college. Your progress dug it out of me.',
    crowdRising:
      'Hear that roar? Some is for my sprint. Most is for your graph. Wave!',
    noGifts:
      'I’m going flat out, because you deserve a real race. What a run you’re having.',
    leanAtTape:
      'Practicing my lean for the tape. You just hold that form, it’s working.',
    lungsBurning:
      'Lungs burning, heart singing. Saw your trend and somehow had breath to yell.',
    coachHat:
      'Coach threw his hat at my last split. Then he saw your week and threw mine.',
  },
  notFalling: {
    waitAtLine:
      'I’m kicking for home. Whenever you cross, I’ll be the loudest one there.',
    justABlur: 'That blur was me. That thumbs-up in the blur was for you.',
    myRaceYourRace:
      'Sprinting is how I finish. It needn’t be how you do. Run it your way, champ.',
    nameOnShoe:
      'Wrote your name on my shoe for the last stretch. It’s been going very fast.',
    butterflies:
      'Big finishes give me butterflies. I outrun most of them. You calm the rest.',
    tortoiseTickets:
      'I’m flying, and the tortoise has set off to see us finish. He’s a fan of yours.',
    outranShadow: 'Dropped my shadow on the last hill. You, I’d go back for.',
    lapOfHonor:
      'Emptying the tank, but saving one lap of honor. We take that one side by side.',
    wornSoles:
      'My soles are worn to paper and I’ve never been happier. Be good to your feet.',
    medalsInDrawer:
      'Racing like there’s gold in it. Truth is, I forget medals. I remember rivals.',
    pastaNight:
      'Peak training means proper dinners and early nights. Same for you, teammate.',
    homeStraight:
      'Home straight! Knees high, heart full. Head up, you belong in this race.',
    speedCamera:
      'Set off a speed camera. I’m signing the photo for my favorite training partner.',
    hoarseCheering:
      'My legs are fine at this speed. It’s my voice that’s going, from cheering you.',
  },
};
