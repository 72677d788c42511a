import type { LinePool } from '../types';

export const GREETINGS: LinePool = {
  kickoff:
    'Biscuit, reporting for kickoff. I made us a binder. We’re going to be great.',
  handshake:
    'We have a deal! I know how to shake, and I have a good feeling about you.',
  disclosure:
    'Full disclosure: I’m superb on weekdays and weak near waffles. Welcome aboard!',
  hired:
    'I’ve reviewed your application and my tail has already hired you. Let’s begin.',
};
