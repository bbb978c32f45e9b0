// Runs in Chromium. Defines each pose of the app's mascot as `#mascot-<pose>` for SVG `<use>`.
import { renderToStaticMarkup } from 'react-dom/server';

import { Mascot } from '@/components/common/Mascot';

for (const pose of ['waving', 'cheering', 'thinking', 'worried', 'mechanic'] as const) {
  const container = document.createElement('div');
  container.hidden = true;
  container.innerHTML = renderToStaticMarkup(<Mascot pose={pose} />);
  container.querySelector('svg')?.setAttribute('id', `mascot-${pose}`);
  document.body.append(container);
}
