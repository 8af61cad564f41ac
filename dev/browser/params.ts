const params = new URLSearchParams(location.search);

function takeParam(name: string): string | undefined {
  const value = params.get(name) ?? undefined;
  params.delete(name);
  return value;
}

export const previewParams = {
  seed: takeParam("seed"),
  ads: takeParam("ads"),
  storage: takeParam("storage"),
  scores: takeParam("scores"),
  textSize: takeParam("textSize"),
};

// The parameters apply once: a reload keeps the stored data and uses the defaults.
history.replaceState(null, "", params.size > 0 ? `?${params}` : location.pathname);
