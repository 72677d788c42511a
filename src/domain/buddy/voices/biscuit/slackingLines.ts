import type { DailyLines } from '../types';

export const SLACKING_LINES: DailyLines['slacking'] = {
  falling: {
    autoReply:
      'Auto-reply: Biscuit is lying down. For good results, please contact yourself.',
    waffleIncident:
      'There has been a waffle incident. Let’s open with your much better news.',
    delegated:
      'I’ve delegated all progress to you, and I must say it’s my best hire yet.',
    swivelChair:
      'My only travel plans involve a swivel chair. One spin is in honor of your trend.',
    cameraOff:
      'Camera off today, as I’m in the laundry basket. Great numbers, though. Carry on.',
    leashStrike:
      'I sat down mid-walk and declined to continue. Your progress has my full support.',
    hollandaise:
      'Operations are suspended due to hollandaise. Your fine week saves the quarter.',
    rubberStamp:
      'Too limp to lift the stamp, so I’ve approved your trend by lying on it.',
  },
  notFalling: {
    walkRescheduled:
      'My walk has been moved to a later walk. You’re allowed to reschedule things too.',
    couldBeEmail:
      'This whole day could have been an email. Seeing you is the part worth attending.',
    lowBattery:
      'My laptop and I are both in power-saving mode. Recharge whenever you need to.',
    couchMerger:
      'The couch and I have announced a merger. Your position is safe. It always is.',
    brunchMenu:
      'I opened a brunch menu “just to look” and woke up here. I will never judge you.',
    ateActionPlan:
      'The dog ate my action plan. I am the dog. We’ll draft a kinder one together.',
    sunbeamBooking:
      'I’m double-booked with a cushion and another cushion. Save yourself a break too.',
    outOfOrder:
      'Like the copier, I’m jammed for no reason. We still love the copier. And you.',
  },
};
