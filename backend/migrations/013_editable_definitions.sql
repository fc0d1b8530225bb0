-- From here on, functions, triggers and views are defined in backend/sql. Those behind an index, a default or a
-- generated column stay with the migrations.
DROP VIEW assignments, course_audiences;

DROP FUNCTION
  fold_name, iso, name_membership, rename_memberships, list_completed_courses, lock_account, lock_course, lock_learner,
  percent_of, spans_json, record_activity, finish_enrollment, recount_course, record_progress, spread_assignments,
  tally, retally, courses_for_everyone, people_with_group_courses, learn_words, sought_words, search_term, respellings,
  most_taken, search_courses, global_board, entry_day, note_global_score, note_church_score, tally_scores
CASCADE;

-- These now count the enrollments that are tied to the church, of which a former member has none.
UPDATE memberships SET open_courses = 0, completed_courses = 0, completed_course_ids = '{}' WHERE left_at IS NOT NULL;
