import type { DailyLines } from '../types';

export const PUSH_LINES: DailyLines['push'] = {
  falling: {
    crunchTime:
      'It’s crunch time, and for once I don’t mean granola. Your trend set the bar!',
    declinedBrunch:
      'I left a brunch after one plate. They asked if I was ill. No, inspired. By you!',
    tieHeadband:
      'The tie is now around my head. That’s what results like yours do to a dog.',
    strategicZoomies:
      'I’ve entered a phase of strategic zoomies. Your progress made the business case.',
    deadlineDog:
      'I do my best work near a deadline. You seem to do yours without the panting.',
    markedUrgent:
      'Every walk is now flagged urgent. Your falling average is flagged “wow.”',
    closingBooks:
      'Galloping to close the books. Your latest page is my favorite in the ledger.',
    beatElevator:
      'Raced the elevator and won! It was going down, like your trend. Bravo to us.',
    lindaStopwatch:
      'Linda clocked me speeding in the hallway. I blamed your excellent example.',
    clearedCalendar:
      'Cleared my calendar for the final push. I kept one item: admire your week.',
    ignoredSquirrel:
      'Saw a squirrel. Told it to book a slot. You and I have momentum to protect.',
    expressShipping:
      'I’ve upgraded myself to express shipping. Your results are already arriving!',
    carWindow:
      'This pace feels like my head’s out the car window. And you’re cruising too!',
    annualReport:
      'Dictating our final report at a trot. Your chapter is titled “It’s Working.”',
  },
  notFalling: {
    overtime:
      'I’m putting in overtime on the sidewalk. You keep sensible hours, please.',
    wrapParty:
      'Hustling hard, and I’ve booked our wrap brunch. Your seat is unconditional.',
    rolledSleeves:
      'I’d roll up my sleeves if I had any. Big finish from me, no pressure on you.',
    holdMyCalls:
      'Hold my calls, I’m on a mission! Except yours. I always pick up for you.',
    lobbySkid:
      'Took the lobby so fast I skidded into a ficus. Pick a pace that’s kind to you.',
    thankYouSlide:
      'I’m racing through my last slides. The thank-you one is just your name, huge.',
    offLeash:
      'Management has let me off the leash. I’ll keep running back to check on you.',
    tugOfWar:
      'I have this project in my teeth and I will not drop it. You can count on me.',
    decafEnergy:
      'All this energy, and it’s decaf! It must be the team. You’re the team.',
    waffleVoicemail:
      'The waffles keep calling and I mostly let it ring. You bring out my best.',
    finalVersion:
      'Now executing plan_final_FINAL. It’s fine if yours took a few drafts as well.',
    shreddedExcuses:
      'I shredded my excuses, by mouth. Hand over any worries and I’ll do those next.',
    mileageClaim:
      'My mileage claim has alarmed Finance. Your support, I’ve listed as priceless.',
    bestProject:
      'Panting, rumpled, giving it my all. Best project of my career, thanks to you.',
  },
};
