package homebasis.records

import homebasis.database.getUuid
import homebasis.database.selectList
import org.jdbi.v3.core.Handle
import java.sql.ResultSet
import java.util.UUID

// A function that takes several properties requires that they have different users, and keys its result by user id.

class LatestRevision(val number: Long, val cursor: UUID)

/** [sinceRevision] is null when the request's cursor is missing or unknown, as after a restore. */
class SyncPosition(val latest: LatestRevision, val sinceRevision: Long?)

/** An account without properties is omitted. */
fun Handle.readUsages(userIds: Collection<UUID>): Map<UUID, Usage> = selectList(
    """
    SELECT user_id, count(*) AS property_count, sum(row_count) AS row_count, sum(document_bytes) AS document_bytes
    FROM property_revisions WHERE user_id = ANY(?::uuid[]) GROUP BY user_id
    """,
    userIds.toTypedArray(),
) { getUuid("user_id") to Usage(getInt("property_count"), getLong("row_count"), getLong("document_bytes")) }.toMap()

/** A property that does not exist is omitted. */
fun Handle.findSyncPositions(requests: List<SyncRequest>): Map<UUID, SyncPosition> = selectList(
    """
    SELECT latest.user_id, latest.cursor, latest.revision, (
      SELECT revision FROM cursors
      WHERE property_id = request.property_id AND user_id = request.user_id AND cursor = request.cursor
    ) AS since_revision
    FROM unnest(?::uuid[], ?::uuid[], ?::uuid[]) request (user_id, property_id, cursor), LATERAL (
      SELECT * FROM property_revisions WHERE user_id = request.user_id AND property_id = request.property_id OFFSET 0
    ) latest
    """,
    requests.map(SyncRequest::userId).toTypedArray(),
    requests.map { it.property.propertyId }.toTypedArray(),
    requests.map(SyncRequest::cursor).toTypedArray(),
) {
    getUuid("user_id") to SyncPosition(toLatestRevision(), getObject("since_revision") as Long?)
}.toMap()

/** Increments each property's revision, creates a cursor for it, and returns it. Requires the account locks. */
fun Handle.createRevisions(usageDeltas: Map<PropertyKey, Usage>): Map<UUID, LatestRevision> = selectList(
    """
    WITH latest AS (
      INSERT INTO property_revisions (revision, user_id, property_id, cursor, row_count, document_bytes)
      SELECT 1, * FROM unnest(?::uuid[], ?::uuid[], ?::uuid[], ?::bigint[], ?::bigint[])
      ON CONFLICT (user_id, property_id) DO UPDATE SET
        revision = property_revisions.revision + 1,
        cursor = excluded.cursor,
        row_count = property_revisions.row_count + excluded.row_count,
        document_bytes = property_revisions.document_bytes + excluded.document_bytes
      RETURNING *
    )
    INSERT INTO cursors SELECT cursor, user_id, property_id, revision FROM latest RETURNING user_id, revision, cursor
    """,
    usageDeltas.keys.map(PropertyKey::userId).toTypedArray(),
    usageDeltas.keys.map(PropertyKey::propertyId).toTypedArray(),
    Array(usageDeltas.size) { UUID.randomUUID() },
    usageDeltas.values.map(Usage::rowCount).toTypedArray(),
    usageDeltas.values.map(Usage::documentBytes).toTypedArray(),
) { getUuid("user_id") to toLatestRevision() }.toMap()

fun Handle.createRevision(property: PropertyKey, usageDelta: Usage = Usage()): Long =
    createRevisions(mapOf(property to usageDelta)).getValue(property.userId).number

private fun ResultSet.toLatestRevision(): LatestRevision = LatestRevision(getLong("revision"), getUuid("cursor"))
