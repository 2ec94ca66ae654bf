import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  createFilledCanvas,
  drawOnBackground,
  drawReceipt,
  tintRightHalf,
  warpReceipt,
} from '../../test/receipt-image';
import { createOcrEngine } from './ocr-engine';

const ROWS = [
  ['HARBOUR STREET BAKERY AND CAFE'],
  ['Date 14/03/2026 Time 09:41'],
  ['Sourdough bread', '4.80'],
  ['Cheese and tomato sandwich', '7.25'],
  ['Tea', '2.60'],
  ['TOTAL', '14.65'],
  ['Cash', '20.00'],
  ['Change', '5.35'],
  ['Thank you for shopping with us'],
];
const LINES = ROWS.map((row) => row.join(' '));

let engine;
beforeAll(async () => {
  engine = await createOcrEngine();
});
afterAll(() => engine.close());

async function recognizeCanvas(canvas) {
  return engine.recognizePage(canvas.encodeSync('jpeg', 85), { locale: 'en-US' });
}

async function recognizeLines(canvas) {
  return (await recognizeCanvas(canvas)).lines.map(({ text }) => text);
}

describe('recognizePage on a Latin receipt', () => {
  it('returns one line for each printed row', async () => {
    expect(await recognizeLines(drawReceipt(ROWS))).toEqual(LINES);
  });

  it.each([7, 45, 90, 135, 180, 270, 330])('reads it when rotated by %i degrees', async (degrees) => {
    expect(await recognizeLines(drawOnBackground(drawReceipt(ROWS), { degrees }))).toEqual(LINES);
  });

  it.each([
    ['curled', (x) => 1.5 * x ** 2],
    ['photographed from the side', (x, y) => 3 * x * (y - 0.5)],
  ])('pairs each label with its amount when it is %s', async (_description, getOffset) => {
    expect(await recognizeLines(warpReceipt(drawReceipt(ROWS), getOffset))).toEqual(LINES);
  });

  it.each([
    ['in a shadow', '#000b'],
    ['faded', '#fffc'],
  ])('reads the half that is %s', async (_description, color) => {
    expect(await recognizeLines(tintRightHalf(drawReceipt(ROWS), color))).toEqual(LINES);
  });

  it('reads it when it is small in a large photo', async () => {
    expect(await recognizeLines(drawOnBackground(drawReceipt(ROWS), { size: 3200 }))).toEqual(LINES);
  });

  it('reads every row of a long one', async () => {
    const rows = Array.from({ length: 150 }, (_, index) => ['Bread', `${index + 1}.25`]);

    expect(await recognizeLines(drawReceipt(rows))).toEqual(rows.map((row) => row.join(' ')));
  });

  it.each(['£14.65', '€14.65', '14,65€'])('keeps the currency symbol of %s', async (amount) => {
    expect(await recognizeLines(drawReceipt([...ROWS, ['Card', amount]]))).toContain(`Card ${amount}`);
  });

  it.each([
    [0, { x: 0.24, y: 0.32 }],
    [180, { x: 0.76, y: 0.68 }],
  ])('locates the start of the first line in a photo rotated by %i degrees', async (degrees, { x, y }) => {
    const page = await recognizeCanvas(drawOnBackground(drawReceipt(ROWS), { degrees }));

    expect(page.lines[0].segments[0].corners[0]).toEqual({ x: expect.closeTo(x, 1.5), y: expect.closeTo(y, 1.5) });
  });
});

describe('recognizePage on other scripts', () => {
  it.each([
    ['Vietnamese', ['Cửa hàng Hương Việt', 'Phở bò tái nạm', 'Nước ép dứa', 'Tổng cộng', 'Tiền thừa trả lại']],
    ['Finnish', ['KÄTEINEN', 'MAITO KEVYT', 'PÄÄRYNÄ', 'YHTEENSÄ', 'KIITOS KÄYNNISTÄ']],
  ])('does not mistake %s for one', async (_language, labels) => {
    const lines = await recognizeLines(drawReceipt(labels.map((label) => [label, '12.50'])));

    expect(lines.join(' ')).toMatch(/^[\p{sc=Latin}\P{L}]+$/u);
  });

  it.each([
    ['Russian', 'monospace', ['Магазин Березка', 'Молоко', 'Хлеб пшеничный', 'Итого', 'Спасибо за покупку']],
    ['Ukrainian', 'monospace', ['Фіскальний чек', 'Молоко', 'Хліб український', 'Всього', 'Дякуємо за покупку']],
    ['Greek', 'sans', ['ΑΠΟΔΕΙΞΗ ΛΙΑΝΙΚΗΣ', 'ΚΑΦΕΣ ΦΙΛΤΡΟΥ', 'ΤΥΡΟΠΙΤΑ', 'ΣΥΝΟΛΟ', 'ΕΥΧΑΡΙΣΤΟΥΜΕ ΠΟΛΥ']],
    ['Japanese', 'japanese', ['さくらレストラン', 'コーヒー', 'サンドイッチ', '合計', 'ありがとうございました']],
    ['Chinese', 'japanese', ['北京大同商店', '牛肉面', '水果茶', '合計', '多謝光臨']],
    ['Korean', 'korean', ['행복식당', '김치찌개', '불고기정식', '합계', '감사합니다']],
    ['Thai', 'thai', ['ใบเสร็จรับเงิน', 'กาแฟเย็น', 'ข้าวผัดไก่', 'ยอดรวม', 'ขอบคุณที่ใช้บริการ']],
    ['Hindi', 'devanagari', ['भारत किराना भंडार', 'चावल', 'मसाला चाय', 'कुल राशि', 'धन्यवाद']],
  ])('reads a receipt in %s', async (_language, font, [name, firstItem, secondItem, total, footer]) => {
    const rows = [[name], [firstItem, '120.50'], [secondItem, '85.00'], [total, '205.50'], [footer]];

    const lines = await recognizeLines(drawReceipt(rows, font));

    expect([lines[0], lines[3]]).toEqual([name, `${total} 205.50`]);
  });

  it.each([
    ['Arabic', ['مطعم المدينة', 'قهوة عربية', 'دجاج مشوي', 'المجموع', 'شكرا لزيارتكم']],
    ['Hebrew', ['מסעדת הגליל', 'קפה הפוך', 'סלט ירקות', 'לתשלום', 'תודה ולהתראות']],
  ])('returns %s words in logical order', async (_language, [name, firstItem, secondItem, total, footer]) => {
    const rows = [
      ['', name],
      ['120.50', firstItem],
      ['85.00', secondItem],
      ['205.50', total],
      ['', footer],
    ];

    const lines = await recognizeLines(drawReceipt(rows, 'sans'));

    expect([lines[0], lines[3]]).toEqual([name, `205.50 ${total}`]);
  });
});

describe('recognizePage without text', () => {
  it.each([
    [800, 600],
    [1, 1],
    [8, 30_000],
  ])('returns an empty page for an image of %i by %i pixels', async (width, height) => {
    expect(await recognizeCanvas(createFilledCanvas(width, height, 'gray'))).toEqual({
      width: 0,
      height: 0,
      lines: [],
    });
  });
});
