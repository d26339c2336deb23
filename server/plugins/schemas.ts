import type { FastifySchemaCompiler, FastifySerializerCompiler } from "fastify";
import { z } from "zod";

import { parseRequestPart } from "@/protocol/errors";

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (value) => {
    try {
      return { value: parseRequestPart(compiledSchema, value) };
    } catch (error) {
      return { error: error as Error };
    }
  };
};

/** Parsing drops every field that the response schema does not list, such as `lastWrite`. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (value) => JSON.stringify(compiledSchema.parse(value));
};
