import type { TextLine } from './recognizeLine';
import { selectText } from './selectText';

const PHOTO = { width: 1200, height: 1600, labels: [] };

function createLine(text: string, height: number, y = 800, x = 600): TextLine {
  const width = 0.5 * height * (text.length + 1);
  return { text, confidence: 1, center: { x, y }, width, height, angle: 0 };
}

function selectTitle(lines: TextLine[]): string[] {
  const rows = selectText(lines, PHOTO);
  return rows.filter(row => row.isTitle).map(row => row.text);
}

describe('selectText', () => {
  it('takes the largest row as the title', () => {
    const lines = [createLine('Ada Marsh', 70, 650), createLine('Saltwater', 160)];

    expect(selectTitle(lines)).toEqual(['Saltwater']);
  });

  it('keeps small function words between the rows of a title', () => {
    const lines = [
      createLine('TIDES', 160, 1000),
      createLine('of the', 60, 880),
      createLine('SONG', 160, 760),
    ];

    expect(selectTitle(lines)).toEqual(['SONG', 'of the', 'TIDES']);
  });

  it('joins the words of one row from left to right', () => {
    const lines = [createLine('MARKET', 140, 795, 850), createLine('NIGHT', 140, 805, 350)];

    expect(selectTitle(lines)).toEqual(['NIGHT MARKET']);
  });

  it('reads a letter once when two boxes share it', () => {
    const lines = [createLine('NIGHT', 140, 800, 400), createLine('T MARKET', 140, 800, 850)];

    expect(selectTitle(lines)).toEqual(['NIGHT MARKET']);
  });

  it('makes no title of an illegible row', () => {
    expect(selectTitle([{ ...createLine('Sa1twafer', 160), confidence: 0.7 }])).toEqual([]);
  });

  it.each(['AB12 CDE', '7ABC123', 'B-MW 4821', '555 0100 2233'])(
    'makes no title of the code %s, however large',
    code => {
      expect(selectTitle([createLine(code, 160)])).toEqual([]);
    },
  );

  it.each(['UP', '1984'])('accepts the short title %s', title => {
    const lines = [createLine(title, 300), createLine('In cinemas this summer', 50, 1300)];

    expect(selectTitle(lines)).toEqual([title]);
  });

  it("prefers a headline to the newspaper's name", () => {
    const lines = [
      createLine('The Harbour Gazette', 120, 200),
      createLine('Storm closes the old pier', 70),
    ];

    expect(selectTitle(lines)).toEqual(['Storm closes the old pier']);
  });

  it('keeps a banner across a recognized scene', () => {
    const photo = { ...PHOTO, labels: ['football match', 'sport'] };

    expect(selectText([createLine('HARBOUR CUP FINAL', 90)], photo)).toHaveLength(1);
  });

  it('ignores a watermark at the edge', () => {
    expect(selectText([createLine('Shot on a phone', 90, 1500)], PHOTO)).toEqual([]);
  });

  it('ignores a small sign', () => {
    expect(selectText([createLine('No parking', 40)], PHOTO)).toEqual([]);
  });

  it('makes no title of a paragraph', () => {
    const lines = [700, 760, 820, 880].map(y =>
      createLine('The tenant shall pay the rent each month', 58, y),
    );

    expect(selectTitle(lines)).toEqual([]);
  });

  it('ignores the lone word on a shirt', () => {
    expect(selectText([createLine('ROVERS', 100)], PHOTO)).toEqual([]);
  });

  it('ignores an advertisement in a recognized scene', () => {
    const photo = { ...PHOTO, labels: ['football match', 'sport'] };

    expect(selectText([createLine('Fly Northwind', 90)], photo)).toEqual([]);
  });

  it('keeps text of the same size in a cinema', () => {
    const photo = { ...PHOTO, labels: ['cinema', 'going out'] };

    expect(selectText([createLine('Fly Northwind', 90)], photo)).toHaveLength(1);
  });
});
