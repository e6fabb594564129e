declare module "*.svg" {
  import type { ComponentType } from "react";
  import type { SvgProps } from "react-native-svg";

  const Drawing: ComponentType<SvgProps>;
  export default Drawing;
}

declare module "*.png" {
  const asset: number;
  export default asset;
}

declare module "*.mp3" {
  const asset: number;
  export default asset;
}

declare module "*.ttf" {
  const asset: number;
  export default asset;
}

declare module "*.css";
