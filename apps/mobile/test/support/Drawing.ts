/** Stands in for SVG and CSS files, which only Metro can read. */
export default function Drawing(): null {
  return null;
}
