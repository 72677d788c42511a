import type { BuddyId } from '../domain/buddy/types';
import type { DayPeriod } from '../domain/calendar';

/** Each tone is a text color that has a matching tint to sit on. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export type ForegroundColor =
  Tone | 'text' | 'onButton' | 'onHighlight' | 'user' | 'buddy' | 'heart';

export interface ThemeColors extends Record<ForegroundColor, string> {
  background: string;
  card: string;
  muted: string;
  border: string;
  /** Ruler ticks, unselected radio buttons and other quiet marks. */
  outline: string;
  button: string;
  dangerButton: string;
  highlight: string;
  toast: string;
  backdrop: string;
  tints: Record<Tone, string>;
  /** Backgrounds on which each character's outfit stays visible. */
  portraitTints: Record<BuddyId | 'user', string>;
  skies: Record<DayPeriod, { top: string; bottom: string }>;
  farHill: string;
  nearHill: string;
  cloud: string;
  sun: string;
  moon: string;
}

export const LIGHT_COLORS: ThemeColors = {
  background: '#f8fafc',
  card: '#ffffff',
  muted: '#f1f5f9',
  border: '#e5e7eb',
  outline: '#8794a8',
  text: '#1f2937',
  neutral: '#5b6472',
  primary: '#1d4ed8',
  success: '#047857',
  warning: '#b45309',
  danger: '#b91c1c',
  button: '#2563eb',
  dangerButton: '#b91c1c',
  onButton: '#ffffff',
  highlight: '#fbbf24',
  onHighlight: '#1f2937',
  toast: '#1f2937',
  backdrop: '#0f172a99',
  user: '#3b82f6',
  buddy: '#d97706',
  heart: '#f43f5e',
  tints: {
    primary: '#dbeafe',
    success: '#d1fae5',
    warning: '#fef3c7',
    danger: '#fee2e2',
    neutral: '#f1f5f9',
  },
  portraitTints: {
    user: '#dbeafe',
    beginner: '#d1fae5',
    standard: '#ffedd5',
    advanced: '#ede9fe',
  },
  skies: {
    morning: { top: '#b4d5fe', bottom: '#ffedd5' },
    day: { top: '#93c5fd', bottom: '#e0f2fe' },
    evening: { top: '#c4b5fd', bottom: '#fed7aa' },
    night: { top: '#98a4ec', bottom: '#d5dbfc' },
  },
  farHill: '#bbf0cf',
  nearHill: '#86e0ae',
  cloud: '#ffffffbf',
  sun: '#fde68a',
  moon: '#fffbeb',
};

export const DARK_COLORS: ThemeColors = {
  background: '#0f172a',
  card: '#1e293b',
  muted: '#273449',
  border: '#334155',
  outline: '#70819b',
  text: '#f1f5f9',
  neutral: '#a3b1c6',
  primary: '#93c5fd',
  success: '#6ee7b7',
  warning: '#fcd34d',
  danger: '#f87171',
  button: '#2563eb',
  dangerButton: '#b91c1c',
  onButton: '#ffffff',
  highlight: '#fbbf24',
  onHighlight: '#1f2937',
  toast: '#475569',
  backdrop: '#020617b3',
  user: '#60a5fa',
  buddy: '#fbbf24',
  heart: '#fb7185',
  tints: {
    primary: '#1e3a6e',
    success: '#0b4536',
    warning: '#45330f',
    danger: '#451a1f',
    neutral: '#273449',
  },
  portraitTints: {
    user: '#364257',
    beginner: '#44646c',
    standard: '#5a5148',
    advanced: '#4f4c74',
  },
  skies: {
    morning: { top: '#23346f', bottom: '#8a5a78' },
    day: { top: '#1e2a63', bottom: '#5562b0' },
    evening: { top: '#2e2360', bottom: '#94526b' },
    night: { top: '#111738', bottom: '#343f86' },
  },
  farHill: '#2f6f78',
  nearHill: '#3b8a7d',
  cloud: '#ffffff24',
  sun: '#f6c777',
  moon: '#fef3c7',
};

export const CONFETTI_COLORS = [
  '#fbbf24',
  '#f472b6',
  '#34d399',
  '#ffffff',
  '#60a5fa',
];
