import type { DailyLines } from '../types';

export const PLATEAU_LINES: DailyLines['plateau'] = {
  falling: {
    unansweredEmails: 'My scale won’t answer my emails. Yours clearly does!',
    onHold:
      'My weight has me on hold, with flute music. So glad your call went through.',
    pendingApproval:
      'My next kilo is stuck in Approvals. Who do you know over there? Nice work!',
    stayCommand:
      'Somebody told my number to stay, and it’s being very good. Yours knows “down”!',
    frozenScreen:
      'Am I frozen? I think my graph is frozen. You’re coming through beautifully.',
    supportTicket:
      'IT says my scale is “working as intended.” Hmph. At least yours has good news.',
    flatQuarter:
      'Flat results in my division. Shareholders are being shown yours instead.',
    trafficJam:
      'I’m stuck in traffic while your lane glides by. That honk was applause.',
    pancakeChart:
      'My chart is a pancake, and I can’t even enjoy it. Yours has a delicious slope.',
    consultant:
      'Things have stalled here. Given your recent results, do you do consulting?',
    lanyardOff:
      'Took off my lanyard and weighed again. Nothing. You’re doing it without tricks!',
    copyPaste:
      'My report is a copy and paste of the last one. Yours has a plot! I’m hooked.',
    breakEven:
      'Weekdays and brunch have fought me to break-even. Lovely to see you in profit.',
    headTilt:
      'I tilt my head and my line almost slopes. Yours does it with no tilting at all!',
  },
  notFalling: {
    noUpdates:
      'No updates on my end. I only kept our meeting because I like you.',
    progressBar:
      'My progress bar is stuck, and I know better than to unplug it. Hang in with me.',
    doorWaiting:
      'My scale’s stalling, but I once waited all day at a door. I’d do that for you.',
    rebrand:
      'I’m rebranding my plateau as “consistency.” Give yourself a good headline too.',
    longMeeting:
      'This flat stretch is a meeting with no agenda. Thanks for sitting next to me.',
    buriedResults:
      'My results are buried somewhere in the yard. You’re still my best find.',
    negotiations:
      'Talks with my scale are deadlocked. Relations with you remain excellent.',
    ballUnderSofa:
      'My goal is a ball under the sofa: right there, not moving. Your company helps.',
    payrollDelay:
      'Linda says effort is like expenses: repaid late. I’m waiting. Chin up, partner.',
    vendingMachine:
      'My progress is dangling in the vending machine. We won’t shake it. We’re pros.',
    sameTie:
      'Same weight, same tie, same high opinion of you. I run a stable operation.',
    revolvingDoor:
      'Lots of steps, no headway: I’m in a revolving door. Seeing you each lap helps.',
    otherMetrics:
      'With my number idle, I’m tracking wags instead. They spike when you show up.',
    alphabetizedTreats:
      'Nothing’s moving, so I’m catching up on filing. You’re under T, for terrific.',
  },
};
