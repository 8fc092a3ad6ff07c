// Draws the pictures in assets/. Run `npm run icons` after changing the drawing.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCanvas, Path2D } from '@napi-rs/canvas';

const PINE = '#14594A';
const PAPER = '#F7F5F0';
const MINT = '#8AD5BD';

// A house with a column of figures cut out of it, on a square of 100 units.
const HOUSE = 'M50 9 94 47H83V89H17V47H6Z';
const FIGURES = 'M53 46H67M43 60H67M33 74H67';

interface Icon {
  pixels: number;
  /** The house's share of the picture's width. */
  scale: number;
  color: string;
  ground?: string;
  cornerRadius?: number;
}

const ICONS: Record<string, Icon> = {
  'icon.png': { pixels: 1024, scale: 0.68, color: PAPER, ground: PINE },
  // Android masks an adaptive icon and a splash picture to a circle of about two thirds of their width.
  'adaptive-icon.png': { pixels: 1024, scale: 0.46, color: PAPER },
  'splash.png': { pixels: 1024, scale: 0.6, color: PINE },
  'splash-dark.png': { pixels: 1024, scale: 0.6, color: MINT },
  'favicon.png': { pixels: 192, scale: 0.8, color: PAPER, ground: PINE, cornerRadius: 40 },
};

function drawHouse({ pixels, scale, color, ground, cornerRadius = 0 }: Icon): Buffer {
  const canvas = createCanvas(pixels, pixels);
  const pen = canvas.getContext('2d');
  const unit = (pixels * scale) / 100;
  const margin = (pixels * (1 - scale)) / 2;
  pen.setTransform(unit, 0, 0, unit, margin, margin);
  Object.assign(pen, { fillStyle: color, strokeStyle: color, lineWidth: 6.5, lineJoin: 'round', lineCap: 'round' });
  pen.fill(new Path2D(HOUSE));
  pen.stroke(new Path2D(HOUSE));
  pen.globalCompositeOperation = 'destination-out';
  pen.stroke(new Path2D(FIGURES));
  if (ground) {
    pen.resetTransform();
    Object.assign(pen, { globalCompositeOperation: 'destination-over', fillStyle: ground });
    pen.roundRect(0, 0, pixels, pixels, cornerRadius);
    pen.fill();
  }
  return canvas.toBuffer('image/png');
}

for (const [name, icon] of Object.entries(ICONS)) writeFileSync(join(__dirname, '../assets', name), drawHouse(icon));
