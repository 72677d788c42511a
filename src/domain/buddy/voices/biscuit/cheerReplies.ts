import type { CheerReplies } from '../types';

export const CHEER_REPLIES: CheerReplies = {
  niceRhythm: {
    recurringEvent: 'Thank you! I set it up as a recurring event.',
    tailMetronome: 'The tail keeps time. I just handle the paperwork.',
    inWriting: 'Could I get that in writing? My review is always coming up.',
  },
  gladTogether: {
    groupProject: 'Likewise. It’s the first group project I’ve ever enjoyed.',
    professionalWag:
      'I value our partnership. Please disregard the thumping under the desk.',
    smallPack: 'HR calls it a team. Where I come from, it’s a pack.',
  },
  raceYou: {
    inviteAccepted:
      'Invitation accepted. Location: everywhere. Dress code: fast.',
    holdBriefcase: 'Linda, hold my briefcase.',
    friendlyTakeover:
      'A takeover bid! I warn you, I have a background in chasing.',
  },
  restCounts: {
    timesheet: 'Wonderful. Which code do I use on the timesheet?',
    leaveApproved:
      'Leave approved, with no forms? You’re the best boss I’ve had.',
    maintenance: 'Quite right. I’m calling it scheduled maintenance.',
  },
  freshStart: {
    newNotebook: 'Ooh. Does that mean I get to buy a new notebook?',
    forwarded:
      'Agreed. I’ve forwarded everything to Tomorrow Biscuit. Very capable dog.',
    strikeMinutes: 'Motion carried. Let’s strike today from the minutes.',
  },
  shortWalk: {
    saidTheWord: 'Did you say WALK? Ahem. I may have an opening.',
    pastBakery: 'Counteroffer: one short walk that happens to pass the bakery.',
    checkWithLegs: 'I’ll run it by my legs. They’ve been slow to respond.',
  },
  plateausEnd: {
    budgetMeeting:
      'So did the budget meeting, and I’d lost all hope there too.',
    requestEta:
      'Any chance of an ETA? No? Then I’ll take your word. It’s always good.',
    mugSlogan: 'That’s going on a mug. I’ll stare at it bravely.',
  },
  comeFar: {
    zoomedOut: 'I zoomed out on the spreadsheet. Oh. Oh, that’s rather good.',
    mailroom: 'And to think I started in the mailroom, barking.',
    resumeUpdate: 'You’re right. It’s going on my resume, above “sit.”',
  },
  rightHere: {
    chinOnKnee:
      'Permission to put my chin on your knee, in a business capacity?',
    goodStay: 'That’s the finest “stay” I’ve ever seen, and I’m certified.',
    nextCubicle: 'Best cubicle neighbor ever. You may borrow my good stapler.',
  },
  finishStrong: {
    shipIt: 'Seconded! Let’s deliver this thing with a bow on it.',
    actionItem: 'At last, an action item I can sink my teeth into.',
    officeCoffee: 'Strong as break room coffee, partner. And far less bitter.',
  },
  onFire: {
    fireWarden: 'As floor fire warden, I’m conflicted but flattered.',
    goldenBrown: 'A Biscuit is at its best when golden brown.',
    sprinklers: 'So that’s why the sprinklers went off. Worth it!',
  },
  proudOfUs: {
    supplyCloset: 'Excuse me. I need a moment in the supply closet.',
    betterThanBonus: 'That beats a bonus. It might even beat “good boy.”',
    unanimous: 'All in favor? That’s your hand and four of my paws.',
  },
};
