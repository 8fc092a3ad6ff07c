package homebasis.support

import com.icegreen.greenmail.util.GreenMail
import com.icegreen.greenmail.util.ServerSetupTest
import homebasis.CleanupJob
import homebasis.database.Database
import homebasis.database.selectList
import homebasis.files.DiskFileStore
import homebasis.files.FileStore
import homebasis.mail.Mailer
import homebasis.mail.SmtpMailer
import homebasis.settings.Settings
import homebasis.startServer
import io.micronaut.web.router.Router
import java.io.File
import java.util.UUID
import kotlin.concurrent.thread
import kotlin.io.path.createTempDirectory

const val PUBLIC_URL = "https://basis.example.com"
const val JWT_SECRET = "a secret of at least thirty-two bytes"
const val PASSWORD = "correct horse battery staple"

/** Shared by the specs that need no settings of their own. Every test creates its own accounts. */
val sharedServer by lazy {
    TestServer().also { server -> Runtime.getRuntime().addShutdownHook(thread(start = false) { server.close() }) }
}

fun generateEmail() = "owner-${UUID.randomUUID()}@example.com"

/** The real server in this process, with its own database, SMTP server and files directory. */
class TestServer(
    vararg overrides: Pair<String, String>,
    wrapFileStore: (FileStore) -> FileStore = { it },
    wrapMailer: (Mailer) -> Mailer = { it },
) : AutoCloseable {
    val testDatabase = TestDatabase()
    private val smtpServer = GreenMail(ServerSetupTest.SMTP.dynamicPort().apply { serverStartupTimeout = 60_000 })
        .apply { start() }
    val filesDirectory: File = createTempDirectory("homebasis").toFile()
    private val settings = Settings(
        mapOf(
            "DATABASE_URL" to testDatabase.url,
            "JWT_SECRET" to JWT_SECRET,
            "PUBLIC_URL" to PUBLIC_URL,
            "SMTP_URL" to "smtp://127.0.0.1:${smtpServer.smtp.port}",
            "SMTP_TLS" to "off",
            "MAIL_FROM" to "tracker@example.com",
            "FILES_DIR" to filesDirectory.path,
            "PORT" to "0",
            "CLIENT_ATTEMPTS_PER_HOUR" to "1000000",
        ) + overrides,
    )
    val database = Database(settings.database)
    val fileStore = wrapFileStore(DiskFileStore(settings.filesDirectory))
    val mailer = wrapMailer(SmtpMailer(settings.smtp))
    private val server = startServer(settings, database, fileStore, mailer)
    val client = ApiClient(server.port)
    val mailbox = Mailbox(smtpServer)

    fun postJson(path: String, vararg fields: Pair<String, Any?>) = client.sendRequest("POST $path", mapOf(*fields))

    fun signUp(email: String = generateEmail(), password: String = PASSWORD): TestUser {
        postJson("/auth/sign-up", "email" to email, "password" to password).shouldHaveStatus(202)
        val token = mailbox.getLatestMail(email).token
        return TestUser(this, postJson("/auth/sign-up/confirm", "token" to token, "password" to password))
    }

    fun signIn(email: String, password: String = PASSWORD) =
        postJson("/auth/sign-in", "email" to email, "password" to password)

    /** [purpose] is `magic-link` or `password-reset`. */
    fun requestMail(purpose: String, email: String): ReceivedMail {
        postJson("/auth/$purpose", "email" to email).shouldHaveStatus(202)
        return mailbox.getLatestMail(email)
    }

    /** Every route of the running server, like `GET /documents/{id}`. */
    fun listRoutes() = getBean(Router::class.java).uriRoutes().toList()
        .map { "${it.httpMethodName} ${it.uriMatchTemplate}" }.toSortedSet()

    fun <T> getBean(type: Class<T>): T = server.applicationContext.getBean(type)

    fun runCleanup() = getBean(CleanupJob::class.java).runCleanup()

    fun executeSql(sql: String, vararg values: Any) = database.withHandle { it.execute(sql, *values) }

    /** The rows of every table as text, keyed by table. */
    fun dumpTables() = database.withHandle { handle ->
        handle.selectList("SELECT tablename FROM pg_tables WHERE schemaname = 'public'") { getString(1) }
            .minus("flyway_schema_history")
            .associateWith { handle.selectList("SELECT stored::text FROM $it stored ORDER BY 1") { getString(1) } }
    }

    fun listFiles() = filesDirectory.walk().filter(File::isFile).map { it.toRelativeString(filesDirectory) }.toSet()

    override fun close() {
        server.applicationContext.close()
        database.close()
        smtpServer.stop()
        testDatabase.close()
        filesDirectory.deleteRecursively()
    }
}
