import type { DailyLines } from '../types';

export const STEADY_LINES: DailyLines['steady'] = {
  falling: {
    onlyGoodDownturn:
      'I’m on schedule, and yours is the only downturn I’ve ever wagged at.',
    farPrinter:
      'I use the far printer now, for the steps. Mostly to print your excellent graph.',
    slideFour:
      'My progress fits on one slide. Yours got its own deck, with transitions.',
    tailLeak:
      'I’m on track and staying calm about your trend. Any leaks came from my tail.',
    lindaAudit:
      'Linda in Accounting ran our numbers. I got a nod. You got a “well, well!”',
    collarNotch:
      'Took my collar in a notch. With your results, this firm is going places.',
    brunchBudget:
      'I’m on budget, if we file brunch under research. Your books need no such tricks.',
    goodBoyReview:
      'My review said “good boy.” Yours says “exceeds expectations.” Big day for us.',
    exclamationPoint:
      'My status is “on track.” Yours got an exclamation point, and I ration those.',
    walkingMeeting:
      'I take “walking meetings,” as “walkies” makes me scream. So does your good week!',
    cellGreen:
      'Your trend is down, I’m on plan, and the dashboard’s all green. Or so I’m told.',
    donutBox:
      'Strolled past the break room donuts by asking what you would do. It works!',
    sawtoothChart:
      'My chart has a bump for every brunch, yet down it goes. Yours reads well too!',
    stockTip:
      'My outlook is stable. Yours is so good I’ve moved my buried bones into it.',
    elevatorPitch:
      'I quit the elevator, so here’s my stairs pitch: you’re… doing… great.',
    employeeOfMonth:
      'I’ve hit my targets, but I’m voting for you as Employee of the Month.',
    sideSalad:
      'I added a side salad of my own free will. Your results are changing the culture.',
    fetchResults:
      'They asked me to fetch results. I trotted back with yours, as they’re so nice.',
    waterCooler:
      'Word at the water cooler is that you’re on a roll. I spread it on my laps.',
    laminator:
      'Ticking along nicely here. Your week was so good I’ve warmed up the laminator.',
  },
  notFalling: {
    calendarHold:
      'My walks are in the calendar, so they happen. You’re in there too, with a star.',
    standingDesk:
      'I got a standing desk, after all that training to sit. We can learn new tricks!',
    squirrelDetour:
      'Beat my step quota thanks to an unscheduled squirrel. May your luck be as good.',
    openDoor:
      'All running smoothly here. My door’s always open to you. I can’t work the knob.',
    pancakeHistory:
      'I’ve given whole weekends to pancakes and I’m on plan. You get to live, too.',
    stickyNote:
      'My sticky note says “one thing at a time.” It’s working, so I made you a copy.',
    reference:
      'I’m in good standing, and if you ever need a reference, mine will be glowing.',
    earlyBusStop:
      'I get off the bus a stop early and sniff everything. Hope you find a perk today.',
    inboxZero:
      'Walks: on target. Inbox: beyond saving. Nobody gets it all done, so go easy.',
    lunchBreak:
      'My secret to steady output is never missing lunch. Take yours, you’re worth it.',
    mailCarrier:
      'I walk with the mail carrier now. If we can make peace, you can do anything.',
    loyaltyClause:
      'Status: plodding along nicely. Loyalty to you: see contract, under “forever.”',
    tailChase:
      'I circled back, and back, and caught my tail. Persistence pays, colleague.',
    toDoList:
      'I put “make list” on my list and feel unstoppable. Help yourself to an easy win.',
    weekendDepartment:
      'Weekday me keeps covering for weekend me. Be that nice a coworker to yourself.',
    teamPhoto:
      'Routine’s holding up. I keep your name on my desk, where others put a motto.',
    briefcaseBall:
      'My briefcase holds one tennis ball. Morale is high. Pack something fun yourself.',
    onMute:
      'I gave you a whole pep talk on my walk, on mute. The gist: you’ve got this.',
    deskFern:
      'My desk fern and I are thriving on water and kind words. Sending you both.',
    orgChart:
      'Feeling so organized that I redrew the org chart. It’s you and me, side by side.',
  },
};
