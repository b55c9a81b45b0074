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

test.each([
  { width: 358, hasMonthNames: false },
  { width: 720, hasMonthNames: true },
])("a table of $width points has room for month names: $hasMonthNames", ({ width, hasMonthNames }) => {
  expect(computeTableLayout({ cellLength: 2, totalLength: 4 }, width, 1)).toMatchObject({ hasMonthNames });
});
