-- Who is making the bank transfer, so that a colleague does not make it too.
ALTER TABLE disbursements ADD taken_by text REFERENCES users (email);

CREATE INDEX users_to_verify ON users (id) WHERE verification = 'pending' AND legal_name IS NOT NULL;
