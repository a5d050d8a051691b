import { parsePhoneNumberFromString, validatePhoneNumberLength } from "libphonenumber-js/min";
import { z } from "zod";
import type { MyVet } from "./myVetStore";

export const MAX_NAME_LENGTH = 80;
/** The limit of E.164. */
export const MAX_PHONE_DIGIT_COUNT = 15;
const MIN_PHONE_DIGIT_COUNT = 5;
/** Includes separators. */
const MAX_PHONE_LENGTH = 40;

/** Direction marks and zero-width characters, which contact apps add to a copied number. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const PHONE_PATTERN = /^\+?[\d ()./\u2010-\u2015\u2212-]*$/;

/** The message of every issue that `myVetFormSchema` reports. */
export type MyVetFormError =
  | "nameMissing"
  | "nameTooLong"
  | "phoneMissing"
  | "phoneCharacters"
  | "phoneTooShort"
  | "phoneTooLong"
  | "phoneCountryCode";

function cleanText(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Writes an international prefix, such as `00` or `(+41)`, as a leading plus sign. */
function cleanPhoneText(text: string): string {
  return cleanText(text.normalize("NFKC").replace(INVISIBLE_CHARACTERS, ""))
    .replace(/^tel[.:]* ?/i, "")
    .replace(/^\(?(\+|00) ?/, "+");
}

function findNameError(name: string): MyVetFormError | null {
  if (name === "") return "nameMissing";
  return name.length > MAX_NAME_LENGTH ? "nameTooLong" : null;
}

function findPhoneError(phone: string): MyVetFormError | null {
  if (phone === "") return "phoneMissing";
  if (phone.length > MAX_PHONE_LENGTH) return "phoneTooLong";
  if (!PHONE_PATTERN.test(phone)) return "phoneCharacters";
  const digitCount = phone.replace(/\D/g, "").length;
  if (digitCount < MIN_PHONE_DIGIT_COUNT) return "phoneTooShort";
  if (digitCount > MAX_PHONE_DIGIT_COUNT) return "phoneTooLong";
  if (!phone.startsWith("+")) return null;

  const lengthError = validatePhoneNumberLength(phone);
  if (!lengthError) return null;
  if (lengthError === "INVALID_COUNTRY") return "phoneCountryCode";
  return lengthError === "TOO_LONG" ? "phoneTooLong" : "phoneTooShort";
}

function createFieldSchema(
  clean: (text: string) => string,
  findError: (text: string) => MyVetFormError | null,
) {
  return z
    .string()
    .overwrite(clean)
    .superRefine((text, context) => {
      const message = findError(text);
      if (message) context.addIssue({ code: "custom", message });
    });
}

/** An international number becomes E.164. A national one stays as typed: its country is unknown. */
export const myVetFormSchema = z.object({
  name: createFieldSchema(cleanText, findNameError),
  phone: createFieldSchema(cleanPhoneText, findPhoneError).transform(
    (phone): string => parsePhoneNumberFromString(phone)?.number ?? phone,
  ),
});

export type MyVetFormValues = z.infer<typeof myVetFormSchema>;

/** A new name may mean another practice, so it drops the link to the marked place and its hours. */
export function applyFormValues(myVet: MyVet | undefined, values: MyVetFormValues): MyVet {
  return myVet?.name === values.name ? { ...myVet, ...values } : values;
}
