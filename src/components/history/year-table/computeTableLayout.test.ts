import { computeTableLayout } from "./computeTableLayout";

test.each([
  { cellLength: 2, width: 358, textScale: 1, isStacked: false, hasCellText: true },
  { cellLength: 3, width: 358, textScale: 1, isStacked: true, hasCellText: true },
  { cellLength: 5, width: 358, textScale: 1, isStacked: false, hasCellText: false },
  { cellLength: 5, width: 720, textScale: 1, isStacked: false, hasCellText: true },
  { cellLength: 2, width: 288, textScale: 1.6, isStacked: true, hasCellText: false },
])(
  "$cellLength characters in a table of $width points at text size $textScale: stacked $isStacked, shown $hasCellText",
  ({ cellLength, width, textScale, ...expectedLayout }) => {
    expect(computeTableLayout({ cellLength, totalLength: 3 }, width, textScale)).toMatchObject(
      expectedLayout,
    );
  },
);
