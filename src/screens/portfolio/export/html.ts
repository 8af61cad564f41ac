/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type Content = Html | string | number | false | undefined | Content[];

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function renderContent(content: Content): string {
  if (content === false || content === undefined) return "";
  if (Array.isArray(content)) return content.map(renderContent).join("");
  if (typeof content === "object") return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated value except the result of another `html`. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: strings.map((string, index) => string + renderContent(values[index])).join("") };
}
