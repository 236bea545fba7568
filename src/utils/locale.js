import { getLocales } from "expo-localization";
import { I18n } from "i18n-js";

import en from "@/constants/locales/en.json";
import { RuleError } from "@/errors/RuleError";

const i18n = new I18n({ en }, { locale: "en" });

export const DECIMAL_SEPARATOR = getLocales()[0].decimalSeparator ?? ".";

export function getText(key, params) {
  return i18n.t(key, params);
}

function describeBarcodeOwner({ ownerKind, ownerName, ownerPath }) {
  const owner = getText(`barcodeOwner.${ownerKind}`, { name: ownerName });
  return ownerPath ? getText("barcodeOwner.withPath", { owner, path: ownerPath }) : owner;
}

export function getErrorCodeText(code, params = {}) {
  const owner = params.ownerKind && describeBarcodeOwner(params);
  return getText(`errors.${code}`, {
    ...params,
    owner,
    defaults: [{ scope: "errors.UNEXPECTED" }],
  });
}

export function getErrorText(error) {
  return error instanceof RuleError
    ? getErrorCodeText(error.code, error.params)
    : getText("errors.UNEXPECTED");
}
