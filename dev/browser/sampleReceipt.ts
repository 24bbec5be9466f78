const SAMPLE_RECEIPTS = [
  {
    shopName: 'CORNER KITCHEN',
    items: { 'Soup of the day': 650, 'Sourdough roll': 300, 'Flat white': 300 },
  },
  {
    shopName: 'GREENWAY MARKET',
    items: { 'Oat milk': 219, 'Apples 1 kg': 340, Penne: 145, Cheddar: 475, 'Olive oil': 899 },
  },
] as const;

const WIDTH = 900;
const HEIGHT = 1200;
const LINE_HEIGHT = 56;
const TEXT_HALF_WIDTH = 230;

/** A drawing of a till receipt on a table. Successive indexes alternate between two shops. */
export function drawSampleReceipt(index: number): HTMLCanvasElement {
  const { shopName, items } = SAMPLE_RECEIPTS[index % 2 === 0 ? 0 : 1];
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = index % 2 === 0 ? '#8A6A4B' : '#4F5D66';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.translate(WIDTH / 2, 130);
  context.rotate(index % 2 === 0 ? -0.025 : 0.02);
  context.fillStyle = '#FBF9F3';
  context.fillRect(-280, 0, 560, 940);
  context.fillStyle = '#2B2B2B';

  let baseline = 110;
  function drawText(text: string, textAlign: CanvasTextAlign, x: number, font = '28px monospace') {
    Object.assign(context, { textAlign, font }).fillText(text, x, baseline);
  }
  function drawItem(name: string, amount: number, font?: string) {
    baseline += LINE_HEIGHT;
    drawText(name, 'left', -TEXT_HALF_WIDTH, font);
    drawText((amount / 100).toFixed(2), 'right', TEXT_HALF_WIDTH, font);
  }
  function drawRule() {
    baseline += LINE_HEIGHT;
    context.fillRect(-TEXT_HALF_WIDTH, baseline - 12, 2 * TEXT_HALF_WIDTH, 2);
  }

  drawText(shopName, 'center', 0, 'bold 44px monospace');
  drawRule();
  Object.entries(items).forEach(([name, amount]) => drawItem(name, amount));
  drawRule();
  const total = Object.values(items).reduce<number>((sum, amount) => sum + amount, 0);
  drawItem('TOTAL', total, 'bold 36px monospace');
  baseline = 740;
  drawText('Thank you!', 'center', 0);
  for (let barIndex = 0; barIndex < 40; barIndex += 1) {
    context.fillRect(barIndex * 10 - 200, 790, 2 + ((barIndex * barIndex) % 7), 80);
  }
  return canvas;
}
