alter table organisation
  -- The billing provider's id of the current subscription.
  add column billing_reference text,
  -- When the stored status was true at the provider, so that an older event cannot replace it.
  add column subscription_changed_at timestamptz(3);
