import { parseInput } from "@/validation/parseInput";
import { exportPasswordSchema } from "@/validation/passwordSchema";

function parsePasswords(password, confirmation = password) {
  return parseInput(exportPasswordSchema, { password, confirmation });
}

test("accepts ten characters and keeps their outer spaces", () => {
  expect(parsePasswords(" 12345678 ").password).toBe(" 12345678 ");
});

test.each(["", "123456789", "🧊🧊🧊🧊🧊", "e\u0301".repeat(9)])(
  "rejects %j as short",
  (password) => {
    const params = { field: "password", limit: 10 };

    expect(() => parsePasswords(password)).toThrow(
      expect.objectContaining({ code: "PASSWORD_TOO_SHORT", params }),
    );
  },
);

test("rejects a confirmation that differs", () => {
  expect(() => parsePasswords("1234567890", "1234567890 ")).toThrow(
    expect.objectContaining({ code: "PASSWORD_MISMATCH", params: { field: "confirmation" } }),
  );
});

test("accepts a confirmation that differs only in Unicode normalization", () => {
  expect(parsePasswords("caf\u00e9 au lait", "cafe\u0301 au lait").password).toBe("café au lait");
});
