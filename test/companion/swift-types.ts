import { readProjectFile } from "../phone-project/project-files";

/** The subset of JSON Schema that the shared formats need. */
export interface JsonSchema {
  type?: string | string[];
  enum?: string[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

const JSON_TYPES: Partial<Record<string, string>> = {
  Bool: "boolean",
  Double: "number",
  Int: "integer",
  String: "string",
  URL: "string"
};

const source = ["ios/SheafShared/Snapshot.swift", "ios/SheafWatch/Reply.swift"]
  .map(readProjectFile)
  .join("\n");

function describeDeclaration(typeName: string): JsonSchema {
  const pattern = new RegExp(
    `^(struct|enum) ${typeName}:.*codable.*\\{([^}]*)\\}`,
    "m"
  );
  const [, keyword, body] = pattern.exec(source) ?? [];
  if (!body) throw new Error(`Swift declares no codable type ${typeName}`);
  if (keyword === "enum")
    return {
      type: "string",
      enum: body.replace("case", "").match(/\w+/g) ?? []
    };

  const properties = Object.fromEntries(
    [...body.matchAll(/^ +(?:let|var) (\w+): (.+)$/gm)].map(
      ([, name = "", type = ""]) => [name, describeSwiftType(type)]
    )
  );
  return { type: "object", properties, required: Object.keys(properties) };
}

/** The JSON that Swift's synthesized `Codable` conformance uses for a type such as "[ThreadRow]". */
export function describeSwiftType(type: string): JsonSchema {
  if (type.endsWith("?"))
    return {
      type: [String(describeSwiftType(type.slice(0, -1)).type), "null"]
    };
  if (type.startsWith("["))
    return { type: "array", items: describeSwiftType(type.slice(1, -1)) };
  const jsonType = JSON_TYPES[type];
  return jsonType ? { type: jsonType } : describeDeclaration(type);
}
