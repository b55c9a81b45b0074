import type { Site } from "@/types";
import type { WarningZone } from "@/types/warnings";
import { DEPARTMENT_NAMES } from "./departmentNames";

const DEPARTMENTS: WarningZone[] = DEPARTMENT_NAMES.map(([code, name]) => ({ code, name }));

export function findDepartmentByCode(code: string | null): WarningZone | null {
  return DEPARTMENTS.find((department) => department.code === code) ?? null;
}

/** Resolves a site's département from its postcode, else from the name of its district. */
export function findDepartment({
  postalCode,
  district,
}: Pick<Site, "postalCode" | "district">): WarningZone | null {
  return findDepartmentByCode(getDepartmentCode(postalCode ?? "")) ?? findDepartmentByName(district ?? "");
}

/** Lists the départements that match a typed name, number or postcode. An empty `query` matches all. */
export function searchDepartments(query: string): WarningZone[] {
  const text = simplifyName(query);
  return DEPARTMENTS.filter(
    ({ code, name }) => simplifyName(code + name).includes(text) || code === getDepartmentCode(text),
  );
}

function getDepartmentCode(postalCode: string): string | null {
  if (!/^\d{5}/.test(postalCode)) return null;
  if (!postalCode.startsWith("20")) return postalCode.slice(0, 2);
  return /^20[01]/.test(postalCode) ? "2A" : "2B";
}

function findDepartmentByName(district: string): WarningZone | null {
  // Geocoders also give the long form, such as "Département de l'Aude".
  const text = simplifyName(district.replace(/^d[ée]partement (de la |de l['’]|des |du |de |d['’])/i, ""));
  return DEPARTMENTS.find(({ name }) => simplifyName(name) === text) ?? null;
}

/** Keeps only unaccented lower-case letters and digits. */
function simplifyName(name: string): string {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}
