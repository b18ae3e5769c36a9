/** Markup that is safe to insert as it is. Only `renderHtml` creates it. */
export interface Html {
  readonly markup: string;
}

export type HtmlValue = string | number | null | false | Html | readonly HtmlValue[];

function toMarkup(value: HtmlValue | undefined): string {
  if (value === undefined || value === null || value === false) return '';
  if (typeof value === 'object')
    return 'markup' in value ? value.markup : value.map(toMarkup).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value that is not already `Html`. */
export function renderHtml(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + toMarkup(values[index])).join('') };
}
