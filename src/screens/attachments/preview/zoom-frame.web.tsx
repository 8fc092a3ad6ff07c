import { useEffect, useLayoutEffect, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';

import { limitZoom, ZOOM_STEP, ZoomBar } from './zoom-bar';

/** The frame's own size and position, in CSS pixels. */
export interface Viewport {
  width: number;
  height: number;
  scrollTop: number;
  zoom: number;
}

interface ZoomFrameProps {
  label: string;
  caption?(viewport: Viewport): string;
  /** Draws the content at its zoomed size. The browser scrolls it, by finger, wheel and arrow keys alike. */
  children(viewport: Viewport): ReactNode;
}

const KEY_FACTORS: Record<string, number> = { '+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP, '0': 0 };

export function ZoomFrame({ label, caption, children }: ZoomFrameProps): ReactNode {
  const frameRef = useRef<HTMLDivElement>(null);
  /** The point of the content that is in the middle of the frame, as fractions of its size. */
  const middleRef = useRef<{ x: number; y: number } | null>(null);
  /** `scrollTop` as a fraction of `scrollHeight`. */
  const scrollFractionRef = useRef(0);
  const [box, setBox] = useState({ width: 0, height: 0, scrollTop: 0 });
  const [zoom, setZoom] = useState(1);

  function measure(): void {
    const frame = frameRef.current;
    if (!frame?.clientWidth) return;
    scrollFractionRef.current = frame.scrollTop / frame.scrollHeight;
    setBox({ width: frame.clientWidth, height: frame.clientHeight, scrollTop: frame.scrollTop });
  }

  function zoomBy(factor: number): void {
    const frame = frameRef.current;
    middleRef.current = frame && {
      x: (frame.scrollLeft + frame.clientWidth / 2) / frame.scrollWidth,
      y: (frame.scrollTop + frame.clientHeight / 2) / frame.scrollHeight,
    };
    setZoom((last) => limitZoom(last * factor));
  }

  function zoomByKey(event: KeyboardEvent): void {
    const factor = KEY_FACTORS[event.key];
    if (factor !== undefined && !event.ctrlKey && !event.metaKey) zoomBy(factor);
  }

  useLayoutEffect(() => {
    const [frame, middle] = [frameRef.current, middleRef.current];
    if (!frame || !middle) return;
    frame.scrollTo(
      middle.x * frame.scrollWidth - frame.clientWidth / 2,
      middle.y * frame.scrollHeight - frame.clientHeight / 2,
    );
  }, [zoom]);

  // The content scales with the frame's width, so an unchanged `scrollTop` would show another page.
  useLayoutEffect(() => {
    const frame = frameRef.current;
    if (frame) frame.scrollTop = scrollFractionRef.current * frame.scrollHeight;
    measure();
  }, [box.width]);

  useEffect(() => {
    if (!frameRef.current) return undefined;
    const resizing = new ResizeObserver(measure);
    resizing.observe(frameRef.current);
    const stopPinching = watchPinch(frameRef.current, zoomBy);
    return () => {
      resizing.disconnect();
      stopPinching();
    };
  }, []);

  const viewport = { ...box, zoom };
  return (
    <div onKeyDown={zoomByKey} style={{ position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' }}>
      <div
        ref={frameRef}
        role="group"
        aria-label={`${label}. Plus and minus zoom, and the arrow keys move.`}
        tabIndex={0}
        onScroll={measure}
        style={{ flex: 1, overflow: 'auto', touchAction: 'pan-x pan-y', outlineOffset: -2 }}
      >
        {box.width > 0 && children(viewport)}
      </div>
      <ZoomBar zoom={zoom} onZoom={(next) => zoomBy(next / zoom)} caption={caption?.(viewport)} />
    </div>
  );
}

/** Two fingers on a screen, or on a trackpad, which a browser reports as the wheel with Ctrl held. */
function watchPinch(frame: HTMLElement, zoomBy: (factor: number) => void): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal, passive: false };
  let lastSpread = 0;
  const onTouch = ({ touches: [first, second], type }: TouchEvent): void => {
    const spread = first && second ? Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) : 0;
    if (type === 'touchmove' && spread > 0 && lastSpread > 0) zoomBy(spread / lastSpread);
    lastSpread = spread;
  };
  const onWheel = (event: WheelEvent): void => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomBy(Math.exp(-event.deltaY / 200));
  };
  frame.addEventListener('touchstart', onTouch, options);
  frame.addEventListener('touchmove', onTouch, options);
  frame.addEventListener('wheel', onWheel, options);
  return () => watching.abort();
}
