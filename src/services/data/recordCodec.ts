export interface RecordCodec<Fields> {
  encodeRecord: (fields: Fields) => string;
  decodeRecord: (text: string) => Fields;
}

/**
 * Stores a record as a JSON array in the key order of `defaults`. A value equal to its default is
 * written as null and trailing nulls are dropped, so list the most frequent fields first.
 * A nullable field must default to null.
 */
export function createRecordCodec<Fields extends object>(defaults: Fields): RecordCodec<Fields> {
  const keys = Object.keys(defaults) as (keyof Fields)[];
  const defaultTexts = keys.map((key) => JSON.stringify(defaults[key]));
  return {
    encodeRecord(fields) {
      const texts = keys.map((key, index) => {
        const text = JSON.stringify(fields[key]);
        return text === defaultTexts[index] ? "null" : text;
      });
      while (texts[texts.length - 1] === "null") texts.pop();
      return `[${texts.join(",")}]`;
    },
    decodeRecord(text) {
      const values = JSON.parse(text) as (Fields[keyof Fields] | null)[];
      const fields = { ...defaults };
      values.forEach((value, index) => {
        if (value !== null) fields[keys[index]!] = value;
      });
      return fields;
    },
  };
}
