import type { Facets, Teacher, Topic } from "@savana/core";
import type { TestPhone } from "../support/testPhone";

export function aLabel(name: string): Topic {
  return { name, nameSi: name, nameEn: name, count: 1 };
}

export function aTeacher(name: string): Teacher {
  return { ...aLabel(name), descriptionSi: null, descriptionEn: null };
}

export function replyWithFacets(phone: TestPhone, facets: Partial<Facets>): void {
  const none: Facets = { kinds: [], teachers: [], topics: [], series: [], years: [] };
  phone.server.reply("GET /content-facets", { ...none, ...facets });
}
