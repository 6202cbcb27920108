import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { brokenRule } from '@bowls/domain/common';

const MOST_KEYS = 100;

const isMap = (value: unknown): value is object => value?.constructor === Object;

/** zod checks a list's length before its entries, but goes through a map however many keys it has. */
export const validate: FastifySchemaCompiler<never> = (route) => {
  const check = validatorCompiler(route);
  if (route.httpPart !== 'body') return check;
  return (body) => {
    const isCrammed =
      isMap(body) &&
      Object.values(body).some((field) => isMap(field) && Object.keys(field).length > MOST_KEYS);
    return isCrammed ? { error: brokenRule('invalid', 'That request has too many fields.') } : check(body);
  };
};
