// Renders every icon and launch logo from the two SVG files here. Needs rsvg-convert on PATH.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { PNG } from "pngjs";

const ANDROID_RESOURCES = new URL("../../android/app/src/main/res/", import.meta.url);
const IOS_ASSETS = new URL("../../ios/Khazri/Images.xcassets/", import.meta.url);
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IPHONE_ICON_POINTS = [20, 29, 40, 60];
const PNG_COLOR_TYPE_RGB = 2;

const readLayer = (fileName) =>
  readFileSync(new URL(fileName, import.meta.url), "utf8").replace(/<\/?svg[^>]*>/g, "");

const background = readLayer("background.svg");
const mark = readLayer("mark.svg");
const whiteMark = mark.replace(/#[0-9A-F]{6}/g, "#FFFFFF");
const fullIcon = background + mark;

const clipIcon = (cornerRadius) =>
  `<clipPath id="mask"><rect x="18" y="18" width="72" height="72" rx="${cornerRadius}"/></clipPath>` +
  `<g clip-path="url(#mask)">${fullIcon}</g>`;

/** Renders the centre `viewSize` units of the 108-unit canvas as a PNG of `pixelSize`. */
const renderPng = (layers, viewSize, pixelSize) => {
  const origin = (108 - viewSize) / 2;
  const viewBox = `${origin} ${origin} ${viewSize} ${viewSize}`;
  return execFileSync("rsvg-convert", [`--width=${pixelSize}`, `--height=${pixelSize}`], {
    input: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${layers}</svg>`,
  });
};

// The App Store refuses an icon with an alpha channel.
const removeAlphaChannel = (png) =>
  PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });

const writeAsset = (baseUrl, filePath, content) => {
  const fileUrl = new URL(filePath, baseUrl);
  mkdirSync(new URL(".", fileUrl), { recursive: true });
  writeFileSync(fileUrl, content);
};

const writeImageSet = (setName, images) => {
  images.forEach(({ filename, png }) => writeAsset(IOS_ASSETS, `${setName}/${filename}`, png));
  const contents = { images, info: { author: "xcode", version: 1 } };
  const json = JSON.stringify(contents, (key, value) => (key === "png" ? undefined : value), 2);
  writeAsset(IOS_ASSETS, `${setName}/Contents.json`, `${json}\n`);
};

const ANDROID_IMAGES = [
  { type: "mipmap", name: "ic_launcher", layers: clipIcon(16), viewSize: 78, dpSize: 48 },
  { type: "mipmap", name: "ic_launcher_round", layers: clipIcon(36), viewSize: 78, dpSize: 48 },
  {
    type: "mipmap",
    name: "ic_launcher_background",
    layers: background,
    viewSize: 108,
    dpSize: 108,
  },
  { type: "mipmap", name: "ic_launcher_foreground", layers: mark, viewSize: 108, dpSize: 108 },
  { type: "mipmap", name: "ic_launcher_monochrome", layers: whiteMark, viewSize: 108, dpSize: 108 },
  { type: "drawable", name: "ic_notification", layers: whiteMark, viewSize: 60, dpSize: 24 },
  { type: "drawable", name: "bootsplash_logo", layers: mark, viewSize: 144, dpSize: 288 },
];

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const { type, name, layers, viewSize, dpSize } of ANDROID_IMAGES) {
    const png = renderPng(layers, viewSize, dpSize * scale);
    writeAsset(ANDROID_RESOURCES, `${type}-${density}/${name}.png`, png);
  }
}

const createIosIcon = (idiom, points, scale) => ({
  idiom,
  size: `${points}x${points}`,
  scale: `${scale}x`,
  filename: `icon-${points}@${scale}x.png`,
  png: removeAlphaChannel(renderPng(fullIcon, 76, points * scale)),
});

writeImageSet("AppIcon.appiconset", [
  ...IPHONE_ICON_POINTS.flatMap((points) =>
    [2, 3].map((scale) => createIosIcon("iphone", points, scale)),
  ),
  createIosIcon("ios-marketing", 1024, 1),
]);

writeImageSet(
  "LaunchLogo.imageset",
  [1, 2, 3].map((scale) => ({
    idiom: "universal",
    scale: `${scale}x`,
    filename: `logo@${scale}x.png`,
    png: renderPng(mark, 72, 144 * scale),
  })),
);
