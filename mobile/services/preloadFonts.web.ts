import { FONT_FILES } from '../config/fontFiles';

// The fonts arrive while the rest of the code starts up. Asked for sooner, they would delay that code.
for (const href of Object.values(FONT_FILES)) {
  const hint = { rel: 'preload', as: 'font', crossOrigin: 'anonymous', href };
  document.head.append(Object.assign(document.createElement('link'), hint));
}
