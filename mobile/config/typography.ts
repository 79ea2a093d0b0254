// Headings are large already, so they grow by less than body text when the text size is raised.
export const TEXT_VARIANTS = {
  title: {
    grows: 1.2,
    classes:
      'font-black text-[30px] leading-[1.15] tracking-[-0.6px] web:text-[calc(24px+0.375rem)]',
  },
  statement: {
    grows: 1.3,
    classes: 'font-black text-[26px] leading-[1.2] tracking-[-0.4px] web:text-[calc(18px+0.5rem)]',
  },
  heading: {
    grows: 1.6,
    classes: 'font-black text-[20px] leading-[1.25] tracking-[-0.2px] web:text-[calc(8px+0.75rem)]',
  },
  label: { grows: 2, classes: 'font-bold text-[1rem] leading-[1.3]' },
  body: { grows: 2, classes: 'font-medium text-[0.9375rem] leading-[1.45]' },
  strong: { grows: 2, classes: 'font-bold text-[0.9375rem] leading-[1.3]' },
  day: { grows: 1.5, classes: 'font-bold text-[15px] leading-[1.2] web:text-[calc(7px+0.5rem)]' },
  caption: { grows: 2, classes: 'font-medium text-[0.8125rem] leading-[1.35]' },
  tag: { grows: 2, classes: 'font-bold text-[0.75rem] leading-[1.35]' },
  eyebrow: {
    grows: 2,
    classes: 'font-bold text-[0.75rem] uppercase leading-[1.35] tracking-[1.3px]',
  },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function textClasses(variant: TextVariant, muted: boolean | undefined, extra = ''): string {
  return `${TEXT_VARIANTS[variant].classes} ${muted ? 'text-muted' : 'text-ink'} ${extra}`;
}
