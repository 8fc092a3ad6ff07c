import { useEffect, useState } from 'react';

const DEFAULT_FONT_SIZE = 16;

function readFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}

/** React Native for Web always reports a `fontScale` of 1. The browser's text size is the root font size. */
export function useFontScale(): number {
  const [fontScale, setFontScale] = useState(readFontScale);
  useEffect(() => {
    // No event reports a change of text size, but it resizes an element that is measured in rem.
    const probe = document.body.appendChild(document.createElement('div'));
    probe.style.width = '1rem';
    const observer = new ResizeObserver(() => setFontScale(readFontScale()));
    observer.observe(probe);
    return () => {
      observer.disconnect();
      probe.remove();
    };
  }, []);
  return fontScale;
}
