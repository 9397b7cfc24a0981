/** Returns the key under which a resource's data is stored; with no params, its name. */
export const getResourceKey = (name, params = {}) => {
  const serializedParams = JSON.stringify(params, Object.keys(params).sort());
  return serializedParams === "{}" ? name : `${name}${serializedParams}`;
};
