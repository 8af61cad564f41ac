import { icons } from "./icons";
import type { IconName } from "./icons";

type Shape = ReturnType<(typeof icons)[IconName]>["node"][number];

function formatRoundedRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [sideWidth, sideHeight] = [width - 2 * radius, height - 2 * radius];
  return [
    `M${x + radius} ${y}`,
    `h${sideWidth}${arc} ${radius} ${radius}`,
    `v${sideHeight}${arc} ${-radius} ${radius}`,
    `h${-sideWidth}${arc} ${-radius} ${-radius}`,
    `v${-sideHeight}${arc} ${radius} ${-radius}z`,
  ].join("");
}

/** The SVG path data that outlines `shape`. */
export function convertToPath([tagName, attributes]: Shape): string {
  const getNumber = (name: string): number => Number(attributes[name]);
  switch (tagName) {
    case "path":
      // A path can start with a relative move, which must not continue from the previous shape.
      return `M0 0${attributes.d}`;
    case "line":
      return `M${attributes.x1} ${attributes.y1}L${attributes.x2} ${attributes.y2}`;
    case "polyline":
      return `M${attributes.points}`;
    case "rect":
      return formatRoundedRect(
        getNumber("x"),
        getNumber("y"),
        getNumber("width"),
        getNumber("height"),
        getNumber("rx"),
      );
    case "circle": {
      const [x, y, radius] = [getNumber("cx"), getNumber("cy"), getNumber("r")];
      const outline = formatRoundedRect(x - radius, y - radius, 2 * radius, 2 * radius, radius);
      // A filled circle is a dot, whose center the round cap of a short line covers.
      return attributes.fill ? `${outline}M${x} ${y}h.01` : outline;
    }
    default:
      throw new Error(`Unsupported icon shape "${tagName}"`);
  }
}

/** An icon as one path in a 24-unit square. On a phone, each SVG shape is a native view. */
export function getIconPath(name: IconName): string {
  return icons[name]().node.map(convertToPath).join("");
}
