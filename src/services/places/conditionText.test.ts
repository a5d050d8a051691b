import { createI18n } from "@/services/i18n/createI18n";
import { describeCondition } from "./conditionText";

const { t } = createI18n("en");

test.each([
  ["no @ (Apr-Sep)", "No dogs: Apr-Sep"],
  ["leashed@08:00-18:00", "Leash required: 08:00-18:00"],
  ["access: no @ winter", "No access: winter"],
  ["seasonal: spring;summer", "Seasonal: spring, summer"],
  ["seasonal", "Not available all year"],
  ["no @ (Apr-Sep); yes @ (Oct-Mar)", "no @ (Apr-Sep); yes @ (Oct-Mar)"],
  ["10 bis 22 Uhr", "10 bis 22 Uhr"],
])("the condition %p reads %p", (text, expected) => {
  expect(describeCondition({ text }, t)).toBe(expected);
});
