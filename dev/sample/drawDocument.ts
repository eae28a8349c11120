import { readFile } from 'node:fs/promises';

import initializeCanvasKit from 'canvaskit-wasm';
import { PDFDocument } from 'pdf-lib';

export interface DocumentContent {
  issuer: string;
  heading: string;
  color: string;
  lines: [label: string, value: string][];
}

const FONT_MODULE =
  '@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf';
const WIDTH = 840;
const HEIGHT = 1188;
const MARGIN = 72;
const HEADER_HEIGHT = 240;
const LINE_HEIGHT = 104;
const COLORS = { paper: '#FFFDF7', text: '#1F2423', label: '#5B6663', rule: '#DAD7CC' };

export async function drawPng({
  issuer,
  heading,
  color,
  lines,
}: DocumentContent): Promise<Uint8Array> {
  const kit = await initializeCanvasKit();
  const surface = kit.MakeSurface(WIDTH, HEIGHT);
  if (!surface) throw new Error('CanvasKit.MakeSurface returned null');
  const canvas = surface.getCanvas();
  const fontData = new Uint8Array(await readFile(require.resolve(FONT_MODULE)));
  const font = new kit.Font(kit.Typeface.MakeTypefaceFromData(fontData.buffer));
  const paint = new kit.Paint();

  function drawText(text: string, x: number, y: number, size: number, fill: string): void {
    font.setSize(size);
    paint.setColor(kit.parseColorString(fill));
    canvas.drawText(text, x, y, paint, font);
  }

  function drawBar(inset: number, y: number, height: number, fill: string): void {
    paint.setColor(kit.parseColorString(fill));
    canvas.drawRect(kit.XYWHRect(inset, y, WIDTH - 2 * inset, height), paint);
  }

  drawBar(0, 0, HEIGHT, COLORS.paper);
  drawBar(0, 0, HEADER_HEIGHT, color);
  drawText(issuer, MARGIN, 120, 54, COLORS.paper);
  drawText(heading, MARGIN, 178, 32, COLORS.paper);
  for (const [index, [label, value]] of lines.entries()) {
    const baseline = HEADER_HEIGHT + (index + 1) * LINE_HEIGHT;
    drawText(label, MARGIN, baseline, 30, COLORS.label);
    drawText(value, WIDTH * 0.42, baseline, 34, COLORS.text);
    drawBar(MARGIN, baseline + 38, 2, COLORS.rule);
  }
  drawText('Sample. Not a real document.', MARGIN, HEIGHT - MARGIN, 24, COLORS.label);

  const png = surface.makeImageSnapshot().encodeToBytes();
  if (!png) throw new Error('Image.encodeToBytes returned null');
  return png;
}

export async function drawPdf(content: DocumentContent): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawImage(await pdf.embedPng(await drawPng(content)), page.getSize());
  return pdf.save();
}
