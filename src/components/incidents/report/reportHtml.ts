import { escape } from 'html-escaper';
import type { i18n as I18n } from 'i18next';

import type { Incident } from '@/logic/incident';
import type { LocalizedText } from '@/logic/language';
import { PDF_MARGIN_PT } from '@/services/pdf';
import { colors } from '@/theme/tokens';

import { composeStatement } from '../composeStatement';
import { createReportSections, localizeText, type ReportRow } from './reportSections';

const STYLE_SHEET = `
  @page { margin: ${PDF_MARGIN_PT}pt; }
  body { margin: 0; color: ${colors.black}; font: 10.5pt/1.5 sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0; padding-bottom: 6pt; border-bottom: 2pt solid ${colors.primaryDark}; font-size: 19pt; }
  h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid; }
  p { margin: 0 0 3pt; }
  [lang="en"] { margin-left: 0.3em; color: ${colors.border}; font-size: 0.85em; font-weight: normal; }
  table { width: calc(100% - 1pt); border-collapse: collapse; table-layout: fixed; break-inside: avoid; }
  th, td { padding: 3pt 7pt; border: 0.5pt solid ${colors.placeholder}; text-align: left; vertical-align: top; }
  th { width: 38%; }
  td, .notes { white-space: pre-wrap; }
  td [lang="en"] { display: inline-block; }
  img { width: 48%; height: 190pt; margin: 0 1% 6pt; object-fit: contain; break-inside: avoid; }
  footer { margin-top: 14pt; font-size: 8.5pt; }
`;

function renderText(text: LocalizedText | string): string {
  if (typeof text === 'string') return escape(text);
  return `${escape(text.ja)} <span lang="en">${escape(text.en)}</span>`;
}

function renderSection(title: LocalizedText, contentHtml: string): string {
  return `<section><h2>${renderText(title)}</h2>${contentHtml}</section>`;
}

function renderTable(rows: readonly ReportRow[]): string {
  const renderRow = ({ label, value }: ReportRow): string =>
    `<tr><th>${renderText(label)}</th><td>${renderText(value)}</td></tr>`;
  return `<table>${rows.map(renderRow).join('')}</table>`;
}

function renderStatement(incident: Incident, i18n: I18n): string {
  const japanese = composeStatement(incident, i18n, 'ja').join('');
  const english = composeStatement(incident, i18n, 'en').join(' ');
  return `<p>${escape(japanese)}</p><p lang="en" style="margin-left: 0">${escape(english)}</p>`;
}

/**
 * Returns a self-contained Japanese and English document. `base64Photos` are JPEG files, embedded
 * because expo-print cannot load local files on iOS.
 */
export function renderReportHtml(
  incident: Incident,
  base64Photos: readonly string[],
  i18n: I18n,
): string {
  const getTitle = (name: 'statement' | 'notes' | 'photos'): LocalizedText =>
    localizeText(i18n, (t) => t(`incidents.sections.${name}`));
  const title = localizeText(i18n, (t) => t(`incidents.report.title.${incident.kind}`));
  const disclaimer = localizeText(i18n, (t) => t('incidents.report.disclaimer'));
  const notes = incident.notes.trim();
  const imagesHtml = base64Photos
    .map((base64) => `<img alt="" src="data:image/jpeg;base64,${base64}">`)
    .join('');

  const sections = [
    renderSection(getTitle('statement'), renderStatement(incident, i18n)),
    ...createReportSections(incident, i18n).map((section) =>
      renderSection(section.title, renderTable(section.rows)),
    ),
    notes && renderSection(getTitle('notes'), `<p class="notes">${escape(notes)}</p>`),
    imagesHtml && renderSection(getTitle('photos'), imagesHtml),
  ];

  return `<!DOCTYPE html>
<html lang="ja">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title.ja)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<h1>${renderText(title)}</h1>
${sections.join('')}
<footer>${renderText(disclaimer)}</footer>
</body>
</html>`;
}
