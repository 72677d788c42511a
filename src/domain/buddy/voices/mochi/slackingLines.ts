import type { DailyLines } from '../types';

export const SLACKING_LINES: DailyLines['slacking'] = {
  falling: {
    blanketWon:
      'The blanket won today, fair and square. Hooray for your trend, from under here.',
    oneShoe:
      'I got one shoe on and needed a rest. Luckily, you’ve been doing beautifully.',
    sofaDent:
      'The sofa has a dent shaped just like me. Go on, I can see your progress from it.',
    tinyFlag:
      'Too drowsy to march. Please picture me waving a tiny flag for your good week.',
    lyingInSupport:
      'Your average went down, so I lay down. It’s how pandas show support.',
    longBlink:
      'I blinked and it took three hours. Did I miss… oh, your trend! Well done, you.',
    mothOnTummy:
      'Can’t get up, a moth fell asleep on me. So I’ll whisper: you’re doing so well.',
    slowClap:
      'Your progress deserves applause. I have one clap in me, and it’s all yours.',
  },
  notFalling: {
    beingRug:
      'Today I am mostly a rug. If you need a soft day too, there’s plenty of floor.',
    napRecovery:
      'I’m recovering from a very demanding nap. Go gently with yourself, okay?',
    legsAsleep:
      'My legs fell asleep and it seems rude to wake them. I still believe in us.',
    thoughtAboutWalk:
      'Thought hard about a walk. Phew. Whatever you manage, I’ll be impressed.',
    pillowFort:
      'I built a pillow fort and forgot the door. That muffled cheering is for you.',
    hammockStuck:
      'The hammock has closed around me. We all get days like this, so forgive yours.',
    rolledOver:
      'My workout was rolling over. Now I’m facing you, so it was worth it.',
    notHibernating:
      'Pandas don’t hibernate, but I’m looking into it. For you, though, I’d wake up.',
  },
};
