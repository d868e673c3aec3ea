/** Credits as orders for named people. */
export const creditOrders = `
`;
