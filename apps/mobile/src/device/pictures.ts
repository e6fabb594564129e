import type { Component } from "react";

export interface Pictures {
  /** Offers a picture of a view to other apps. The view may lie outside the screen. */
  share(view: Component, title: string): Promise<void>;
}
