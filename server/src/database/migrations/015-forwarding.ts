/** Applications that an officer has forwarded. */
export const forwarding = `
`;
