import { colors } from "@/theme";
import { buildLocalization } from "../../../../tests/support/localization";
import { buildCountTable } from "./buildCountTable";

test.each([
  { hours: 300, expectedTextColor: colors.primary },
  { hours: 400, expectedTextColor: colors.canvas },
])(
  "among months of 300 to 400 hours, one of $hours has the text colour $expectedTextColor",
  ({ hours, expectedTextColor }) => {
    const years = [{ year: 2026, months: [300, 400], value: null }];

    const table = buildCountTable({ measure: "sunshine", years, sourceStartYear: 1940 }, buildLocalization());

    expect(table.getCellColors(hours).textColor).toBe(expectedTextColor);
  },
);
