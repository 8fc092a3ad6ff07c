package homebasis.records

import homebasis.accounts.tryLockUsers
import homebasis.accounts.withAccountLock
import homebasis.database.Database
import homebasis.database.shortenNetworkTimeout
import homebasis.files.FileRemovals
import homebasis.http.ApiException
import homebasis.http.ResponseBodies
import homebasis.http.json
import io.micronaut.http.HttpStatus
import jakarta.inject.Singleton
import org.jdbi.v3.core.Handle
import java.util.UUID

private const val MAX_REVISIONS_BEHIND = 8

class UnknownPropertyException :
    ApiException(HttpStatus.NOT_FOUND, "unknown_property", "The server has no such property.")

/** The transactions of pulls and pushes. Their `bodies` must be sent only after the function returns. */
@Singleton
class PropertySync(
    private val database: Database,
    private val pushProcessor: PushProcessor,
    private val missingFiles: MissingFiles,
    private val fileRemovals: FileRemovals,
) {
    fun pullRows(request: SyncRequest, bodies: ResponseBodies) {
        val propertiesWithLostFiles = database.inSnapshot { handle ->
            val positions = handle.findSyncPositions(listOf(request))
            if (positions.isEmpty()) throw UnknownPropertyException()
            writeResponses(handle, listOf(request), positions, emptyMap(), bodies)
        }
        propertiesWithLostFiles.forEach(missingFiles::recordLostFiles)
    }

    fun pushAlone(push: Push, bodies: ResponseBodies) {
        val (results, propertiesWithLostFiles) = database.withAccountLock(push.userId) { handle ->
            val results = pushProcessor.applyPushes(handle, listOf(push), handle.findSyncPositions(listOf(push)))
            results to writeResponses(handle, listOf(push), results.mapValues { it.value.position }, results, bodies)
        }
        if (results.getValue(push.userId).hasFileRemovals) fileRemovals.processRemovals(push.userId)
        propertiesWithLostFiles.forEach(missingFiles::recordLostFiles)
    }

    /**
     * Commits pushes of different users in one transaction. A push that would delay the others is skipped and gets no
     * body. The caller must pass it to [pushAlone] after this returns, because its account can be locked until then.
     */
    fun pushTogether(pushes: List<Push>, bodies: ResponseBodies): Unit = database.inTransaction { handle ->
        handle.shortenNetworkTimeout()
        val lockedUserIds = handle.tryLockUsers(pushes.filterNot(Push::hasIrreversibleDeletion).map(Push::userId))
        val positions = handle.findSyncPositions(pushes.filter { it.userId in lockedUserIds }).filterValues(::isRecent)
        val group = pushes.filter { it.userId in positions }
        if (group.isNotEmpty()) {
            val results = pushProcessor.applyPushes(handle, group, positions)
            writeResponses(handle, group, results.mapValues { it.value.position }, results, bodies)
        }
    }

    /** Whether the response to a request at [position] has a bounded size. */
    private fun isRecent(position: SyncPosition): Boolean =
        position.sinceRevision != null && position.latest.number - position.sinceRevision <= MAX_REVISIONS_BEHIND

    /** Returns the properties that have a lost file. A position is null if the property does not exist. */
    private fun writeResponses(
        handle: Handle,
        requests: List<SyncRequest>,
        positions: Map<UUID, SyncPosition?>,
        pushResults: Map<UUID, PushResult>,
        bodies: ResponseBodies,
    ): List<PropertyKey> {
        val properties = requests.map(SyncRequest::property)
        val userIds = requests.map(SyncRequest::userId)
        val (complete, incremental) = properties.partition { positions[it.userId]?.sinceRevision == null }
        val missing = missingFiles.findMissingFiles(handle, complete, verifyStored = true) +
            missingFiles.findMissingFiles(handle, incremental, verifyStored = false)

        // PostgreSQL returns the rows as JSON, which is copied to the bodies without being parsed.
        for (userId in userIds) {
            val summary = formatSummary(positions[userId], pushResults[userId], missing[userId].orEmpty())
            bodies[userId].write("""${summary.removeSuffix("}")},"rows":""".toByteArray())
        }
        handle.writeChangedRows(properties.associateWith { positions[it.userId]?.sinceRevision ?: 0 }, bodies)
        for (userId in userIds) bodies[userId].write("}".toByteArray())

        return properties.filter { missing[it.userId].orEmpty().any(MissingFile::lost) }
    }

    private fun formatSummary(position: SyncPosition?, pushResult: PushResult?, missing: List<MissingFile>): String {
        val pushFields = pushResult?.let { mapOf("accepted" to it.acceptedChangeIds, "refused" to it.refused) }
        return json.writeValueAsString(
            pushFields.orEmpty() + mapOf(
                "serverTime" to getServerTime(),
                "cursor" to position?.latest?.cursor,
                "everything" to (position?.sinceRevision == null),
                "missingFiles" to missing.map(MissingFile::documentId),
            ),
        )
    }
}
