import escape from 'escape-html';
import type { Report } from '@fivefold/core/shapes/questionnaire';
import { DIMENSION_LOOKS } from '../../config/looks';
import { FONTS, THEMES } from '../../config/theme';
import type { Student } from '../../stores/signedInSession';
import { ABOUT_SCORES, type DimensionWords, type ReportWords } from './reportWords';

const paper = THEMES.light;
const STANDINGS = { lowest: 'Start here', strongest: 'Your strongest' };

const STYLES = `
  @page { margin: 14mm }
  .sheet { color: ${paper.ink}; font: 10pt/1.4 ${FONTS.medium}, system-ui, sans-serif;
    -webkit-print-color-adjust: exact; print-color-adjust: exact }
  .sheet * { margin: 0; font-synthesis: none }
  .sheet h1, .sheet h2 { font: 900 15pt/1.2 ${FONTS.black}, system-ui, sans-serif }
  .sheet h1 { font-size: 22pt }
  .sheet b { font-family: ${FONTS.bold}, system-ui, sans-serif }
  .sheet header { padding-bottom: 5mm }
  .sheet section { display: flex; gap: 8mm; padding: 5mm 0; border-top: 1px solid ${paper.line};
    break-inside: avoid }
  .sheet section p { margin-top: 1.2mm }
  .sheet h2 { display: flex; justify-content: space-between }
  .sheet .score { flex: 0 0 52mm }
  .sheet .track { margin-top: 2mm; border-radius: 2mm; background: ${paper.well} }
  .sheet .bar { height: 4mm; border-radius: 2mm; background: currentColor }
  .sheet .quiet { color: ${paper.muted} }`;

function dimensionSection(words: DimensionWords): string {
  const { dimension, name, score, change, standing, coaching, question, suggestion } = words;
  return `
    <section>
      <div class="score" style="color: ${paper[DIMENSION_LOOKS[dimension].hue].text}">
        <h2>${name} <span>${score}/10</span></h2>
        <div class="track"><div class="bar" style="width: ${score * 10}%"></div></div>
        ${change ? `<p class="quiet">${change}</p>` : ''}
        ${standing ? `<p><b>${STANDINGS[standing]}</b></p>` : ''}
      </div>
      <div>
        ${escape(coaching)}
        <p><b>Think about:</b> ${escape(question)}</p>
        <p><b>Try:</b> ${escape(suggestion.title)}</p>
      </div>
    </section>`;
}

/** The Report as one page of HTML, for paper or a PDF. */
export function printSheet(
  { profile, school }: Pick<Student, 'profile' | 'school'>,
  report: Report,
  words: ReportWords,
): string {
  const details = [
    profile.yearGroup,
    school.name,
    `Cycle ${report.cycleNumber}`,
    `Submitted ${words.submitted}`,
  ];
  return `
    <style>${STYLES}</style>
    <article class="sheet">
      <header>
        <p class="quiet"><b>Fivefold report</b></p>
        <h1>${escape(profile.displayName)}</h1>
        <p class="quiet">${escape(details.filter(Boolean).join(' · '))}</p>
      </header>
      ${words.dimensions.map(dimensionSection).join('')}
      <section class="quiet">${ABOUT_SCORES}</section>
    </article>`;
}
