CREATE FUNCTION refuse_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is refused: the content is immutable', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'integrity_constraint_violation';
END;
$$;
--> statement-breakpoint
CREATE TRIGGER audit_events_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification();
--> statement-breakpoint
CREATE TRIGGER signatures_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON signatures
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification();
--> statement-breakpoint
CREATE TRIGGER media_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON media
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification();
--> statement-breakpoint
CREATE TRIGGER template_versions_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON template_versions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_modification();
--> statement-breakpoint
CREATE TRIGGER signed_submissions_undeletable BEFORE DELETE ON submissions
  FOR EACH ROW WHEN (OLD.signature_id IS NOT NULL) EXECUTE FUNCTION refuse_modification();
--> statement-breakpoint
-- A signed form can still be countersigned, superseded and archived.
CREATE TRIGGER signed_submissions_immutable BEFORE UPDATE ON submissions
  FOR EACH ROW WHEN (
    OLD.signature_id IS NOT NULL AND (
      NEW.status < OLD.status
      OR to_jsonb(NEW) - '{status,updated_at,superseded_by_id,archive_reason}'::text[]
        <> to_jsonb(OLD) - '{status,updated_at,superseded_by_id,archive_reason}'::text[]
    )
  ) EXECUTE FUNCTION refuse_modification();
